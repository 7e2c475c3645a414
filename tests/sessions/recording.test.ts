import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { sumBy } from 'es-toolkit';
import { clearAuthSession } from '@/api/auth-state';
import type { Schemas } from '@/api/client';
import { getUploads } from '@/api/uploads/upload-queue';
import { sendUploads } from '@/api/uploads/upload-sender';
import { setOwnBoat } from '@/safety/own-boat';
import {
  endRecording,
  getRecordingFault,
  interruptRecording,
  MAX_RECORDING_DURATION_MS,
  recordFix,
  startRecording,
  useRecording,
} from '@/sessions/hooks/useRecording';
import { useSessionEffects } from '@/sessions/hooks/useSessionEffects';
import { ABANDONED_RECORDING_RETENTION_MS } from '@/sessions/recording/recording-store';
import { sessionUpload } from '@/sessions/session-uploads';
import { flushWrites } from '@/storage/storage-writer';
import { NOA, signInTestUser } from '../support/account';
import { ErrorResponse, installFakeApi } from '../support/fake-api';
import { fillStorage } from '../support/storage';
import {
  createFixes,
  createSession,
  recordFixes,
  recordSession,
  restartApp,
  START_TIME_MS,
} from './support/factories';

/** Stores batches as the server does. `isAvailable` decides for each batch whether it gets through. */
function installSessionApi(sessionId: string | null, isAvailable = (_batchIndex: number) => true) {
  const batches = new Map<number, Schemas['SessionPoint'][]>();
  const receivedIndexes: number[] = [];
  installFakeApi({
    'POST /sessions': ({ data }) => {
      const { batchIndex, points } = JSON.parse(data);
      if (!isAvailable(batchIndex)) return new ErrorResponse(503);
      batches.set(batchIndex, points);
      receivedIndexes.push(batchIndex);
      return { storedBatchIndexes: [...batches.keys()], serverTime: new Date().toISOString() };
    },
    [`POST /sessions/${sessionId}/end`]: createSession(),
  });
  return { receivedIndexes, getPoints: () => [...batches.values()].flat() };
}

async function getTrackEntries() {
  await flushWrites();
  return AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('track/')));
}

function getStatus() {
  const { result, unmount } = renderHook(useRecording);
  unmount();
  return result.current.status;
}

function getQueuedDurationsS() {
  return getUploads(sessionUpload).map(({ payload }) => payload.durationS);
}

async function runEffects() {
  const { unmount } = renderHook(useSessionEffects);
  await act(() => jest.advanceTimersByTimeAsync(0));
  unmount();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME_MS, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  installFakeApi();
  await signInTestUser();
});

afterEach(async () => {
  interruptRecording();
  await sendUploads();
  jest.useRealTimers();
});

describe('recording', () => {
  it('needs an account', async () => {
    await clearAuthSession({ isRevoked: false });

    expect(startRecording()).toBe(false);
  });

  it('is interrupted after a restart', async () => {
    recordFixes(createFixes(10));

    await restartApp();

    expect(getStatus()).toBe('interrupted');
  });

  it('resumes into the same session', async () => {
    recordFixes(createFixes(130));
    await restartApp();

    await recordSession(createFixes(71, 130));

    expect(getQueuedDurationsS()).toEqual([200]);
  });

  it('is not offered to another user', async () => {
    recordFixes(createFixes(10));
    await restartApp();

    await signInTestUser(NOA);

    expect(getStatus()).toBe('idle');
  });

  it('is erased when its user has stayed away for 30 days', async () => {
    recordFixes(createFixes(10));
    await restartApp();
    await clearAuthSession({ isRevoked: false });
    jest.setSystemTime(Date.now() + ABANDONED_RECORDING_RETENTION_MS);

    await runEffects();

    expect(await getTrackEntries()).toEqual([]);
  });

  it('waits for its user when they were signed out during the ride', async () => {
    recordFixes(createFixes(61));
    await clearAuthSession({ isRevoked: true });
    await endRecording();

    await signInTestUser();

    expect([getStatus(), getQueuedDurationsS()]).toEqual(['interrupted', []]);
  });

  it.each([
    ['a coarse fix', { accuracyM: 800 }],
    ['a cached fix', { timeMs: START_TIME_MS - 600_000 }],
    ['a fix dated in the future', { timeMs: START_TIME_MS + 600_000 }],
    ['a second fix in one second', { timeMs: START_TIME_MS + 60_200 }],
  ])('leaves out %s', async (_name, changes) => {
    recordFixes(createFixes(61));
    recordFix({ ...createFixes(1, 61)[0]!, ...changes });
    const { getPoints } = installSessionApi(await endRecording());

    await sendUploads();

    expect(getPoints()).toHaveLength(61);
  });

  it('makes no session of a single fix', async () => {
    expect(await recordSession(createFixes(1))).toBeNull();
  });

  it('is idle after it ends with a single fix', async () => {
    await recordSession(createFixes(1));

    expect(getStatus()).toBe('idle');
  });

  it('makes one session of two presses on End', async () => {
    recordFixes(createFixes(61));

    await Promise.all([endRecording(), endRecording()]);

    expect(getQueuedDurationsS()).toEqual([60]);
  });

  it('ends by itself at the longest duration', async () => {
    recordFixes([...createFixes(61), ...createFixes(1, MAX_RECORDING_DURATION_MS / 1000 + 1)]);

    await jest.advanceTimersByTimeAsync(0);

    expect([getStatus(), getQueuedDurationsS()]).toEqual(['idle', [60]]);
  });

  it('keeps the track in memory while the device is full', async () => {
    const restoreStorage = fillStorage();

    const { getPoints } = installSessionApi(await recordSession());
    await sendUploads();
    restoreStorage();

    expect(getPoints()).toHaveLength(61);
  });

  it('loses only the points of a damaged chunk', async () => {
    recordFixes(createFixes(360));
    await restartApp();
    const [key] = (await getTrackEntries())[1]!;
    await AsyncStorage.setItem(key, '12,garbage');

    const { getPoints } = installSessionApi(await endRecording());
    await sendUploads();

    expect(getPoints()).toHaveLength(240);
  });
});

describe('seven hours at 1 Hz', () => {
  const fixes = createFixes(25_200);

  async function uploadAfterRestart() {
    recordFixes(fixes);
    await restartApp();
    const { getPoints } = installSessionApi(await endRecording());
    await sendUploads();
    return getPoints();
  }

  it('upload every point after a restart', async () => {
    expect(await uploadAfterRestart()).toHaveLength(25_200);
  });

  it('keep the values of the last fix through storage', async () => {
    const lastFix = fixes.at(-1)!;

    expect((await uploadAfterRestart()).at(-1)).toEqual({
      lat: expect.closeTo(lastFix.lat, 5),
      lon: lastFix.lon,
      kn: 10,
      t: new Date(lastFix.timeMs).toISOString(),
    });
  });

  it('take less than 500 kB', async () => {
    recordFixes(fixes);

    expect(sumBy([...(await getTrackEntries())], ([, text]) => text!.length)).toBeLessThan(500_000);
  });
});

describe('the upload', () => {
  it('skips the stored batches when it retries', async () => {
    const sessionId = await recordSession(createFixes(3500));
    let hasOutage = true;
    const { receivedIndexes } = installSessionApi(sessionId, (batchIndex) => !hasOutage || batchIndex < 3);
    await sendUploads();
    receivedIndexes.length = 0;

    hasOutage = false;
    await sendUploads();

    expect(receivedIndexes).toEqual([0, 3]);
  });

  it('frees the track afterwards', async () => {
    installSessionApi(await recordSession());
    await sendUploads();

    await runEffects();

    expect(await getTrackEntries()).toEqual([]);
  });

  it('keeps the track of a user who has signed out', async () => {
    await recordSession();
    await signInTestUser(NOA);

    await runEffects();

    expect(await getTrackEntries()).toHaveLength(1);
  });
});

describe('the request that ends a session', () => {
  const OFFSET_MS = 180_000;

  async function sendEndRequest(serverClockOffsetMs = 0) {
    await sendUploads();
    const route = `/sessions/${getUploads(sessionUpload)[0]!.payload.id}/end`;
    const serverTime = new Date(Date.now() + serverClockOffsetMs).toISOString();
    const requests = installFakeApi({
      'POST /sessions': { storedBatchIndexes: [], serverTime },
      [`POST ${route}`]: createSession(),
    });
    await sendUploads();
    return JSON.parse(requests.find(({ url }) => url === route)!.data);
  }

  it('has no remark on an ordinary ride', async () => {
    await recordSession();

    expect(await sendEndRequest()).toEqual({ batchCount: 1, clockOffsetMs: 0 });
  });

  it('names the own boat', async () => {
    setOwnBoat({ mmsi: 338_000_001, name: 'TOW BOAT' });
    await recordSession();

    expect(await sendEndRequest()).toMatchObject({ ownBoatMmsi: 338_000_001 });
  });

  it('has the clock offset of the ride, although the clock was set afterwards', async () => {
    recordFixes(createFixes(61), OFFSET_MS);
    await endRecording();

    expect(await sendEndRequest(0)).toMatchObject({ clockOffsetMs: OFFSET_MS });
  });

  it('has the clock offset of the upload after a ride with no signal', async () => {
    await recordSession();

    expect(await sendEndRequest(OFFSET_MS)).toMatchObject({ clockOffsetMs: OFFSET_MS });
  });

  it.each([180_000, 90_000, -180_000])(
    'has no offset for satellite time with no signal on a clock that is %i ms off',
    async (offsetMs) => {
      jest.setSystemTime(START_TIME_MS - offsetMs);
      startRecording();
      for (const fix of createFixes(61)) {
        jest.setSystemTime(fix.timeMs - offsetMs);
        recordFix(fix);
      }
      await endRecording();

      expect(await sendEndRequest(offsetMs)).toMatchObject({ clockOffsetMs: 0 });
    },
  );

  it.each([OFFSET_MS, -OFFSET_MS])(
    'has no offset for satellite time on a clock that is %i ms off',
    async (offsetMs) => {
      jest.setSystemTime(START_TIME_MS - offsetMs);
      startRecording();
      for (const fix of createFixes(61)) {
        jest.setSystemTime(fix.timeMs - offsetMs);
        recordFix(fix, offsetMs);
      }
      await endRecording();

      expect(await sendEndRequest(offsetMs)).toMatchObject({ clockOffsetMs: 0 });
    },
  );

  it('marks a track that reached the time limit', async () => {
    recordFixes([...createFixes(61), ...createFixes(1, MAX_RECORDING_DURATION_MS / 1000 + 1)]);
    await jest.advanceTimersByTimeAsync(0);

    expect(await sendEndRequest()).toMatchObject({ truncationReason: 'time-limit' });
  });

  it('marks a track that was finished after a restart', async () => {
    recordFixes(createFixes(61));
    await restartApp();
    await endRecording();

    expect(await sendEndRequest()).toMatchObject({ truncationReason: 'interrupted' });
  });

  it('marks a track that was interrupted with storage full', async () => {
    const freeStorage = fillStorage();
    recordFixes(createFixes(61));
    await flushWrites();
    freeStorage();
    await restartApp();
    await endRecording();

    expect(await sendEndRequest()).toMatchObject({ truncationReason: 'storage-full' });
  });

  it('marks a track whose last chunk never reached storage', async () => {
    const sessionId = await recordSession(createFixes(200));
    await sendUploads();
    await AsyncStorage.removeItem(`track/${sessionId}/1`);

    expect(await sendEndRequest()).toMatchObject({ truncationReason: 'storage-full' });
  });
});

describe('the fault of a recording', () => {
  beforeEach(() => startRecording());

  it('is storage-full when a fix cannot be written', async () => {
    const freeStorage = fillStorage();
    recordFix(createFixes(1)[0]);
    await jest.advanceTimersByTimeAsync(0);
    freeStorage();
    expect(getRecordingFault()).toBe('storage-full');
  });

  it('is time-limit after 12 hours', async () => {
    jest.setSystemTime(START_TIME_MS + MAX_RECORDING_DURATION_MS + 1);
    recordFix(createFixes(1)[0]);
    await jest.advanceTimersByTimeAsync(0);
    expect(getRecordingFault()).toBe('time-limit');
  });

  it('is cleared by the next recording', async () => {
    jest.setSystemTime(START_TIME_MS + MAX_RECORDING_DURATION_MS + 1);
    recordFix(createFixes(1)[0]);
    await jest.advanceTimersByTimeAsync(0);
    startRecording();
    expect(getRecordingFault()).toBeNull();
  });
});
