import { groupBy, maxBy, meanBy } from 'es-toolkit';
import { HOUR_MS } from '../common/units.js';
import { correctSpeedKn } from './correction.js';

const MAX_LEAD_HOURS = 72;

export interface ArchivedForecast {
  stationId: string;
  model: string;
  runTimeMs: number;
  availableTimeMs: number;
  validTimeMs: number;
  speedKn: number;
}

export interface ArchivedObservation {
  stationId: string;
  timeMs: number;
  speedKn: number;
}

export interface LeadScore {
  leadHours: number;
  caseCount: number;
  /** Mean absolute errors. */
  rawErrorKn: number;
  correctedErrorKn: number;
}

interface ModelRun {
  stationId: string;
  model: string;
  runTimeMs: number;
  availableTimeMs: number;
  speedsKnByTimeMs: Map<number, number>;
}

type ScoredCase = Omit<LeadScore, 'caseCount'>;

/**
 * Replays each observation: corrects the newest run of each model that was available at that time, and scores the
 * later hours against later observations. Nothing after the observation informs its correction.
 */
export function backtestCorrection(
  forecasts: ArchivedForecast[],
  observations: ArchivedObservation[],
): LeadScore[] {
  const runGroups = Object.values(groupBy(groupRuns(forecasts), (run) => `${run.stationId} ${run.model}`));
  const cases = runGroups.flatMap((runs) =>
    scoreRuns(
      runs,
      observations.filter(({ stationId }) => stationId === runs[0]?.stationId),
    ),
  );
  return Object.entries(groupBy(cases, ({ leadHours }) => leadHours)).map(([leadHours, leadCases]) => ({
    leadHours: Number(leadHours),
    caseCount: leadCases.length,
    rawErrorKn: meanBy(leadCases, ({ rawErrorKn }) => rawErrorKn),
    correctedErrorKn: meanBy(leadCases, ({ correctedErrorKn }) => correctedErrorKn),
  }));
}

function groupRuns(forecasts: ArchivedForecast[]): ModelRun[] {
  const runs = new Map<string, ModelRun>();
  for (const { validTimeMs, speedKn, ...identity } of forecasts) {
    const key = Object.values(identity).join(' ');
    const run = runs.get(key) ?? { ...identity, speedsKnByTimeMs: new Map<number, number>() };
    run.speedsKnByTimeMs.set(validTimeMs, speedKn);
    runs.set(key, run);
  }
  return [...runs.values()];
}

/** `runs` and `observations` are those of one station and model. */
function scoreRuns(runs: ModelRun[], observations: ArchivedObservation[]): ScoredCase[] {
  const observedKnByTimeMs = new Map(observations.map(({ timeMs, speedKn }) => [timeMs, speedKn]));
  const cases: ScoredCase[] = [];
  for (const [timeMs, readingKn] of observedKnByTimeMs) {
    const run = maxBy(
      runs.filter(
        (candidate) => candidate.availableTimeMs <= timeMs && candidate.speedsKnByTimeMs.has(timeMs),
      ),
      ({ runTimeMs }) => runTimeMs,
    );
    const forecastKn = run?.speedsKnByTimeMs.get(timeMs);
    if (!run || forecastKn === undefined) continue;
    const residual = { timeMs, speedKn: readingKn - forecastKn, distanceWeight: 1 };

    for (let leadHours = 1; leadHours <= MAX_LEAD_HOURS; leadHours++) {
      const validTimeMs = timeMs + leadHours * HOUR_MS;
      const rawKn = run.speedsKnByTimeMs.get(validTimeMs);
      const observedKn = observedKnByTimeMs.get(validTimeMs);
      if (rawKn === undefined || observedKn === undefined) continue;
      cases.push({
        leadHours,
        rawErrorKn: Math.abs(rawKn - observedKn),
        correctedErrorKn: Math.abs(correctSpeedKn(rawKn, validTimeMs, residual) - observedKn),
      });
    }
  }
  return cases;
}
