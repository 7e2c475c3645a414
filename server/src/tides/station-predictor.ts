import type { Station } from '@neaps/tide-database';
import { astro, createTidePredictor } from '@neaps/tide-predictor';
import { RADIANS_PER_DEGREE } from '../common/units.js';
import { isNoaaStation } from './stations.js';

/** Returns a predictor for the day around `timeMs`, in the conventions of the station's source. */
export function createStationPredictor(
  station: Station,
  timeMs: number,
): ReturnType<typeof createTidePredictor> {
  if (!isNoaaStation(station)) return createTidePredictor(station.harmonic_constituents);
  const constituents = station.harmonic_constituents.map((constituent) =>
    constituent.name === 'M1'
      ? { ...constituent, phase: constituent.phase + getM1PhaseErrorDeg(timeMs) }
      : constituent,
  );
  return createTidePredictor(constituents, { nodeCorrections: 'schureman' });
}

/**
 * With Schureman's node corrections, version 0.11 of the predictor counts the lunar perigee twice in M1, in the
 * argument and again in the angle Q, and puts Q in the wrong half of the circle when cos P is negative.
 * That is up to 5 cm in Puget Sound. The test against NOAA's table fails when a release corrects it.
 */
function getM1PhaseErrorDeg(timeMs: number): number {
  const { p, P } = astro(new Date(timeMs));
  return p.value + (Math.cos(P.value * RADIANS_PER_DEGREE) < 0 ? 180 : 0);
}
