import { partition } from 'es-toolkit';
import { MINUTE_MS } from '../common/units.js';
import { MAX_FIX_GAP_MS, PassFinder } from '../wakes/passes.js';
import type { TrackPoint } from '../wakes/track.js';
import { MAX_MATCH_ERROR_MS, MAX_TRUE_ERROR_MS } from './accuracy-parameters.js';
import { type AccuracyRecord, getRegionId } from './accuracy-record.js';
import type { ForecastOutcome } from './accuracy-totals.js';
import { createSampleForecasts, type IssuedTrack, type SampleForecast } from './sample-forecasts.js';
import { getWindowScale } from './window-calibration.js';

/** Forecasts of one vessel that are closer in time have nearly the same error. */
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;
/** Used in rotation, to cover both sides of the track and the usual distances of a beach. */
const SAMPLE_OFFSETS_M = [500, -1000, 2000, -500, 1000, -2000, 3000];
/** From a predicted pass until it is scored. Scoring sooner would omit late ships, whose next fix has not arrived. */
const SCORING_DELAY_MS = MAX_MATCH_ERROR_MS + MAX_FIX_GAP_MS;
const TRACK_DURATION_MS = 2 * SCORING_DELAY_MS;

interface PendingForecast extends SampleForecast {
  regionId: string;
  /** The calibration at the time of the forecast. */
  windowScale: number;
}

interface VesselState {
  observedPoints: TrackPoint[];
  sampleTimeMs: number;
  forecasts: PendingForecast[];
}

/** Samples issued forecasts, and scores each against the track that its vessel is observed to take. */
export class ForecastScorer {
  private readonly states = new Map<number, VesselState>();
  private sampleCount = 0;

  /** `track` is the vessel's latest, and `record` the one that calibrates its windows. */
  addTrack(mmsi: number, track: IssuedTrack, record: AccuracyRecord): void {
    const state = this.states.get(mmsi) ?? { observedPoints: [], sampleTimeMs: -Infinity, forecasts: [] };
    this.states.set(mmsi, state);
    const knownUntilMs = state.observedPoints.at(-1)?.timeMs ?? -Infinity;
    state.observedPoints.push(
      ...track.points.filter(({ timeMs }) => timeMs > knownUntilMs && timeMs <= track.observedUntilMs),
    );
    if (track.observedUntilMs - state.sampleTimeMs < SAMPLE_INTERVAL_MS) return;

    state.sampleTimeMs = track.observedUntilMs;
    const offsetM = SAMPLE_OFFSETS_M[this.sampleCount++ % SAMPLE_OFFSETS_M.length] ?? 0;
    for (const forecast of createSampleForecasts(track, offsetM)) {
      const regionId = getRegionId(forecast.samplePoint);
      const windowScale = getWindowScale(record.getWindowScales(regionId), forecast.leadMin * MINUTE_MS);
      state.forecasts.push({ ...forecast, regionId, windowScale });
    }
  }

  /** Scores and removes the forecasts whose pass was due at least `SCORING_DELAY_MS` before `nowMs`. */
  takeOutcomes(nowMs: number): ForecastOutcome[] {
    const outcomes: ForecastOutcome[] = [];
    for (const [mmsi, state] of this.states) {
      const [dueForecasts, pendingForecasts] = partition(
        state.forecasts,
        ({ passTimeMs }) => nowMs - passTimeMs >= SCORING_DELAY_MS,
      );
      outcomes.push(
        ...dueForecasts.flatMap((forecast) => scoreForecast(forecast, state.observedPoints) ?? []),
      );
      state.forecasts = pendingForecasts;
      state.observedPoints = state.observedPoints.filter(({ timeMs }) => nowMs - timeMs <= TRACK_DURATION_MS);
      if (pendingForecasts.length === 0 && state.observedPoints.length === 0) this.states.delete(mmsi);
    }
    return outcomes;
  }
}

/** Returns null when the vessel was not observed before and after its predicted pass, so that the outcome is unknown. */
function scoreForecast(
  forecast: PendingForecast,
  observedPoints: readonly TrackPoint[],
): ForecastOutcome | null {
  const { samplePoint, passTimeMs, arrivalTimeMs, ...outcome } = forecast;
  const hasFixWithinGap = (timeMs: number): boolean =>
    observedPoints.some((point) => point.timeMs >= timeMs && point.timeMs - timeMs <= MAX_FIX_GAP_MS);
  if (!hasFixWithinGap(passTimeMs - MAX_FIX_GAP_MS) || !hasFixWithinGap(passTimeMs + MAX_TRUE_ERROR_MS))
    return null;

  const errorsMs = new PassFinder(observedPoints)
    .findPasses(samplePoint)
    .map((pass) => Math.abs(pass.arrivalTimeMs - arrivalTimeMs));
  return { ...outcome, errorMs: Math.min(...errorsMs) };
}
