import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Vessel } from '@/vessels/vessel';
import { NOW_MS } from './predictions';

export const WAKE_MODEL = {
  halfAngleDeg: 22.27,
  crestAngleDeg: 55,
  referenceDistanceM: 1000,
  maxQualityHeightM: 0.6,
};
export const CHART_SIZE = { width: 390, height: 790 };

/** Returns a 300 m cargo ship at 18 kn, heading south in the channel off West Point, with a fix from `NOW_MS`. */
export function createVessel(overrides: Partial<Vessel> = {}): Vessel {
  return {
    mmsi: 366000001,
    name: 'PACIFIC MERIDIAN',
    type: 'cargo',
    lengthM: 300,
    beamM: 42,
    sog: 18,
    cog: 180,
    heading: 180,
    lat: 47.7,
    lon: -122.46,
    updatedAt: new Date(NOW_MS).toISOString(),
    isStale: false,
    wakeHeightM: 0.42,
    wakePeriodS: 4.9,
    ...overrides,
  };
}

export function createVesselsResponse(vessels: Vessel[] = [createVessel()], feedStatus = 'live') {
  return { feedStatus, asOf: new Date(NOW_MS).toISOString(), vessels };
}

/** Runs the fake timers for `durationMs`, and the requests and renders that follow from them. */
export async function advanceTime(durationMs = 10) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Gives the chart a size and reports its map ready, as the native side does. Markers exist only afterwards. */
export function layOutMap() {
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: CHART_SIZE } });
  fireEvent(screen.getByTestId('map'), 'mapReady');
}
