import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { useAlertRule, useMutedShips } from '@/alerts/hooks/useAlerts';
import { loadAuthState } from '@/api/auth-state';
import { sendUploads } from '@/api/uploads/upload-sender';
import { uploadsState } from '@/api/uploads/upload-store';
import { useBoard } from '@/display/hooks/useDisplay';
import { getFeedbackDraft } from '@/feedback/feedback-draft';
import { usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { useAreRemindersEnabled, usePrompts } from '@/ratings/hooks/usePrompts';
import { recordingsState } from '@/sessions/recording/recording-store';
import { readTrack } from '@/sessions/recording/track-storage';
// Registers every kind of upload, as the app does at start.
import '@/shell/BackgroundEffects';
import { requestSpotSync } from '@/spots/sync/spot-sync';
import { spotsState } from '@/spots/sync/spots-state';
import { loadStores } from '@/storage/persisted-store';
import { flushWrites } from '@/storage/storage-writer';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { useUnits } from '@/units/useUnits';
import { useWelcome } from '@/welcome/hooks/useWelcome';
import { useWindView } from '@/wind/hooks/useWindView';
import device from '../../server/test/fixtures/release-1.1.0/device.json';
import uploads from '../../server/test/fixtures/release-1.1.0/uploads.json';
import { installFakeApi } from '../support/fake-api';
import { createTestServices } from '../support/services';

const getStoredState = (key: keyof typeof device.storage) => JSON.parse(device.storage[key]).state;

async function openDevice(tokens: Record<string, string>) {
  const { tokenStorage } = createTestServices();
  for (const [key, token] of Object.entries(tokens)) await tokenStorage.setToken(key, token);
  await AsyncStorage.multiSet(Object.entries(device.storage));
  await loadStores();
  await loadAuthState(tokenStorage);
}

/** Signs in and empties the queue. Returns the requests. */
async function sendQueuedUploads() {
  const requests = installFakeApi({
    ...Object.fromEntries(uploads.map(({ method, url }) => [`${method.toUpperCase()} ${url}`, {}])),
    'PUT /spots': ({ data }) => ({ spots: JSON.parse(data).spots, overflowIds: [], merges: [] }),
    'POST /ratings': ({ data }) => ({ ...JSON.parse(data), tuning: { correction: 1.1 } }),
    'POST /sessions': { storedBatchIndexes: [] },
  });
  await openDevice(device.tokens);
  requestSpotSync();
  await sendUploads();
  return requests.map(({ method, url, data }) => ({ method, url, body: data && JSON.parse(data) }));
}

beforeEach(() => jest.useFakeTimers({ now: device.timeMs }));
afterEach(() => jest.useRealTimers());

describe('a device of release 1.1.0', () => {
  beforeEach(() => openDevice({ installation: device.tokens.installation }));

  it('has no unreadable entry', async () => {
    await flushWrites();

    expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('unreadable/'))).toEqual([]);
  });

  it('keeps its spots', () => {
    expect(spotsState.spots).toMatchObject(getStoredState('store/spots').spots);
  });

  it('keeps its feedback draft', () => {
    expect(getFeedbackDraft().text).toBe('The tide curve is');
  });

  it('keeps the track of its unfinished recording', async () => {
    const { id, chunkCount } = recordingsState.recordings[0]!;

    expect(await readTrack(id, chunkCount)).toHaveLength(125);
  });

  const storedRule = getStoredState('store/alerts').rules[0];
  it.each<[string, () => unknown, unknown]>([
    ['alert rule', () => useAlertRule(storedRule.spotId), storedRule],
    ['muted ships', useMutedShips, [{ mmsi: 366000777, name: 'PACIFIC TRIAL' }]],
    ['board', useBoard, 'tide'],
    ['plan', useSubscription, getStoredState('store/entitlement')],
    ['plotter settings', usePlotterSettings, { themeName: 'night', isCourseUp: false, zoomLevel: 1 }],
    ['rating prompts', usePrompts, getStoredState('store/rating-prompts').prompts],
    ['reminder switch', useAreRemindersEnabled, false],
    ['units', useUnits, getStoredState('store/units')],
    ['welcome', useWelcome, { isAcknowledged: true }],
    ['wind view', useWindView, 'expert'],
  ])('keeps its %s', async (_name, useValue, expected) => {
    const { result } = await renderHook(useValue);

    expect({ value: result.current }).toMatchObject({ value: expected });
  });
});

describe('the queue of release 1.1.0', () => {
  it('is emptied', async () => {
    await sendQueuedUploads();

    expect(uploadsState.uploads).toEqual([]);
  });

  // server/test/upgrade.spec.ts shows that the server accepts these requests.
  it('sends the requests that the release would have sent', async () => {
    const requests = await sendQueuedUploads();

    expect(requests.slice(0, uploads.length)).toMatchObject(
      uploads.map(({ method, url, body }) => ({ method, url, body })),
    );
  });

  it('is followed by the edit made while signed out', async () => {
    const requests = await sendQueuedUploads();

    expect(requests.flatMap(({ body }) => body?.updates ?? []).at(-1)).toMatchObject({
      name: 'West Point light',
    });
  });
});
