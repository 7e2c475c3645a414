import { useSnapshot } from 'valtio';
import { array, boolean, object, string } from 'yup';
import { requestApi, type Schemas } from '@/api/client';
import { createPersistedStore } from '@/storage/persisted-store';

const MAX_STORED_EVENT_COUNT = 1000;

export type UsageEvent = Schemas['UsageReport']['counts'][number]['event'];

/** Every event that is counted, as the privacy page lists them. */
export const USAGE_EVENT_LABELS: Record<UsageEvent, string> = {
  app_opened: 'opening the app',
  spot_saved: 'saving a spot',
  ship_card_opened: 'opening a ship',
  tide_and_wind_opened: 'opening Tide & Wind',
  display_mode_opened: 'starting display mode',
  wave_rated: 'rating a wave',
  paywall_opened: 'viewing the plans',
  alerts_enabled: 'turning on alerts',
  on_water_started: 'starting on-water mode',
  session_recorded: 'recording a session',
};

const usageState = createPersistedStore<{ isEnabled: boolean; events: UsageEvent[] }>({
  key: 'usage',
  version: 1,
  schema: object({
    isEnabled: boolean().required(),
    events: array(string<UsageEvent>().required()).required(),
  }),
  initialState: { isEnabled: true, events: [] },
  // A damaged entry must not turn counting back on.
  hasBackup: true,
});

export function useIsUsageEnabled(): boolean {
  return useSnapshot(usageState).isEnabled;
}

export function setUsageEnabled(isEnabled: boolean): void {
  Object.assign(usageState, { isEnabled, events: [] });
}

export function recordUsageEvent(event: UsageEvent): void {
  if (usageState.isEnabled && usageState.events.length < MAX_STORED_EVENT_COUNT)
    usageState.events.push(event);
}

/** A report has no id by which a retry could be recognized, so one that fails is dropped, not counted twice. */
export async function reportUsage(): Promise<void> {
  const events = usageState.events.splice(0);
  if (events.length === 0) return;
  const counts = [...new Set(events)].map((event) => ({
    event,
    count: events.filter((candidate) => candidate === event).length,
  }));
  await requestApi('post', '/usage', { body: { counts }, tokenKind: 'none' }).catch(() => undefined);
}
