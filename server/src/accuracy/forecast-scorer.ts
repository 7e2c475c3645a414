import { partition } from 'es-toolkit';
import { MINUTE_MS } from '../common/units.js';
import { PassFinder } from '../wakes/passes.js';
import { MAX_MATCH_ERROR_MS, MAX_TRUE_ERROR_MS } from './accuracy-parameters.js';
import { type AccuracyRecord, getRegionId } from './accuracy-record.js';
import type { ForecastOutcome } from './accuracy-totals.js';
import { createSampleForecasts, type IssuedTrack, type SampleForecast } from './sample-forecasts.js';
import { getWindowScale } from './window-calibration.js';

/** Forecasts of one vessel that are closer in time have nearly the same error. */
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;
/** Used in rotation, to cover both sides of the track and the usual distances of a beach. */
const SAMPLE_OFFSETS_M = [500, -1000, 2000, -500, 1000, -2000, 3000];

interface PendingForecast extends SampleForecast {
  regionId: string;
  /** The calibration at the time of the forecast. */
  windowScale: number;
}

interface VesselState {
  track: IssuedTrack;
  sampleTimeMs: number;
  forecasts: PendingForecast[];
}

/** Samples issued forecasts, and scores each against the track that its vessel is observed to take. */
export class ForecastScorer {
  private readonly states = new Map<number, VesselState>();
  private sampleCount = 0;

  /** `track` is the vessel's latest, and `record` the one that calibrates its windows. */
  addTrack(mmsi: number, track: IssuedTrack, record: AccuracyRecord): void {
    const state = this.states.get(mmsi) ?? { track, sampleTimeMs: -Infinity, forecasts: [] };
    this.states.set(mmsi, state);
    state.track = track;
    if (track.observedUntilMs - state.sampleTimeMs < SAMPLE_INTERVAL_MS) return;

    state.sampleTimeMs = track.observedUntilMs;
    const offsetM = SAMPLE_OFFSETS_M[this.sampleCount++ % SAMPLE_OFFSETS_M.length] ?? 0;
    for (const forecast of createSampleForecasts(track, offsetM)) {
      const regionId = getRegionId(forecast.samplePoint);
      const windowScale = getWindowScale(record.getWindowScales(regionId), forecast.leadMin * MINUTE_MS);
      state.forecasts.push({ ...forecast, regionId, windowScale });
    }
  }

  /**
   * Scores and removes the forecasts whose pass was due `MAX_MATCH_ERROR_MS` before `nowMs`. Scoring a pass as soon
   * as it is observed would count early ships before late ones.
   */
  takeOutcomes(nowMs: number): ForecastOutcome[] {
    const outcomes: ForecastOutcome[] = [];
    for (const [mmsi, state] of this.states) {
      const [dueForecasts, pendingForecasts] = partition(
        state.forecasts,
        ({ passTimeMs }) => nowMs - passTimeMs >= MAX_MATCH_ERROR_MS,
      );
      outcomes.push(...dueForecasts.flatMap((forecast) => scoreForecast(forecast, state.track) ?? []));
      state.forecasts = pendingForecasts;
      if (pendingForecasts.length === 0 && nowMs - state.track.observedUntilMs > MAX_MATCH_ERROR_MS)
        this.states.delete(mmsi);
    }
    return outcomes;
  }
}

/** Returns null when `track` has no fixes from before to after the predicted pass, so that the outcome is unknown. */
function scoreForecast(forecast: PendingForecast, track: IssuedTrack): ForecastOutcome | null {
  const { samplePoint, passTimeMs, arrivalTimeMs, ...outcome } = forecast;
  const observedPoints = track.points.filter(({ timeMs }) => timeMs <= track.observedUntilMs);
  const observedFromMs = observedPoints[0]?.timeMs ?? Infinity;
  if (observedFromMs > passTimeMs || track.observedUntilMs < passTimeMs + MAX_TRUE_ERROR_MS) return null;

  const errorsMs = new PassFinder(observedPoints)
    .findPasses(samplePoint)
    .map((pass) => Math.abs(pass.arrivalTimeMs - arrivalTimeMs));
  return { ...outcome, errorMs: Math.min(...errorsMs) };
}
