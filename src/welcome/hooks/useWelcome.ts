import { useSnapshot } from 'valtio';
import { boolean, object } from 'yup';
import { createPersistedStore } from '@/storage/persisted-store';

interface WelcomeState {
  isAcknowledged: boolean;
}

const welcomeState = createPersistedStore<WelcomeState>({
  key: 'welcome',
  version: 1,
  schema: object({ isAcknowledged: boolean().required() }),
  initialState: { isAcknowledged: false },
});

export function useWelcome(): WelcomeState {
  return useSnapshot(welcomeState);
}

export function acknowledgeWelcome(): void {
  welcomeState.isAcknowledged = true;
}
