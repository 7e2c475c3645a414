import { useSnapshot } from 'valtio';
import { object, string } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';

const WIND_VIEWS = ['beginner', 'expert'] as const;

export type WindView = (typeof WIND_VIEWS)[number];

const windViewState = createPersistedStore<{ view: WindView }>({
  key: 'wind-view',
  version: 1,
  schema: object({ view: string().oneOf(WIND_VIEWS).required() }),
  initialState: { view: 'beginner' },
});

export function useWindView(): WindView {
  return useSnapshot(windViewState).view;
}

export function setWindView(view: WindView): void {
  windViewState.view = view;
}
