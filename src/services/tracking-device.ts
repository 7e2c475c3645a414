import { Mutex } from 'es-toolkit';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { logFailure } from '@/storage/failure-log';
import { SECOND_MS } from '@/time/durations';
import { METERS_PER_SECOND_PER_KNOT } from '@/units/conversions';
import type { PositionFix } from './location';
import type { FixListener, TrackingService } from './tracking';

const TASK_NAME = 'on-water-tracking';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
  activityType: Location.ActivityType.OtherNavigation,
  // By default iOS ends the fixes of a boat that waits for a wake.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android needs only the while-in-use permission.
  foregroundService: {
    notificationTitle: 'On the water',
    notificationBody: 'Ship warnings are on',
    killServiceOnDestroy: true,
  },
};

let fixListener: FixListener | null = null;
/** Orders the native calls, so that a slow start cannot follow the stop that was meant to end it. */
const mutex = new Mutex();

async function runExclusively(operation: () => Promise<void>): Promise<void> {
  await mutex.acquire();
  try {
    await operation();
  } finally {
    mutex.release();
  }
}

/** iOS reports an unknown speed or course as a negative number. */
function toKnownValue(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function toPositionFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  const speedMPerS = toKnownValue(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timeMs: timestamp,
    speedKn: speedMPerS === null ? null : speedMPerS / METERS_PER_SECOND_PER_KNOT,
    courseDeg: toKnownValue(coords.heading),
    accuracyM: toKnownValue(coords.accuracy),
  };
}

function startTracking(listener: FixListener, { shouldPrompt }: { shouldPrompt: boolean }): Promise<void> {
  fixListener = listener;
  return runExclusively(async () => {
    // The call rejects when the rider declines. GPS alone can still be on.
    if (shouldPrompt) await Location.enableNetworkProviderAsync().catch(() => undefined);
    await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
  });
}

function stopTracking(): Promise<void> {
  fixListener = null;
  return runExclusively(async () => {
    // Stopping a task that is not registered rejects.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  });
}

// The system can run the task without mounting the app, so it is defined at module scope.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  // A registration outlives a killed app, and would keep the GPS on with nothing to warn the rider.
  if (!fixListener) return stopTracking();
  if (error) return logFailure('Receive position', error.message);
  try {
    fixListener(data.locations.map(toPositionFix));
  } catch (listenerError) {
    logFailure('Handle position', listenerError);
  }
});

export const deviceTracking: TrackingService = { startTracking, stopTracking };
