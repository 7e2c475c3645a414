import { sortBy } from 'es-toolkit';
import { forEachInSlices } from '../common/event-loop.js';
import type { Sailing } from '../ferries/ferry-schedule.js';
import type { ConditionReader } from '../forecast/filters.js';
import { toPredictionResponse } from '../forecast/prediction-response.js';
import { createPredictions, type ForecastTarget } from '../forecast/predictions.js';
import { createScheduledTrack } from '../forecast/scheduled-tracks.js';
import { PassFinder } from '../wakes/passes.js';
import type { ScheduledWake } from './weekly-forecast.schemas.js';

export interface TimedScheduledWake extends ScheduledWake {
  arrivalTimeMs: number;
}

/** Returns the wakes that `sailings` send to `target` if they are on time, in order of arrival. */
export async function findScheduledWakes(
  sailings: readonly Sailing[],
  target: ForecastTarget,
  conditions: ConditionReader,
): Promise<TimedScheduledWake[]> {
  const wakes: TimedScheduledWake[] = [];
  await forEachInSlices(sailings, (sailing) => {
    const track = createScheduledTrack(sailing, 0);
    const passes = new PassFinder(track.points).findPasses(target);
    for (const prediction of createPredictions([{ track, passes }], target, {
      conditions,
      isPassIncluded: () => true,
    })) {
      wakes.push({
        ...toPredictionResponse(prediction, sailing.departureMs),
        arrivalTimeMs: prediction.arrivalTimeMs,
        origin: sailing.crossing.origin.name,
        destination: sailing.crossing.destination.name,
        departureTime: new Date(sailing.departureMs).toISOString(),
      });
    }
  });
  return sortBy(wakes, ['arrivalTimeMs']);
}
