// Scores the weekly forecast's ship counts against a flat mean, each day from the four weeks before it.
// Usage: npm run execute -- scripts/backtest-typical-ships.ts SPOTS.csv TRACKS.csv...
import { mean, range, sum, sumBy } from 'es-toolkit';
import { readSpots } from '../src/backtest/input-files.js';
import { getTimeZone } from '../src/common/time-zones.js';
import { HOUR_MS } from '../src/common/units.js';
import { readReports, recordTransits } from '../src/route-prediction/track-files.js';
import { findRecordedIntervals } from '../src/ship-history/history-tracks.js';
import { DEFAULT_SPOT_FILTERS } from '../src/spots/spot-filters.js';
import { isRelevantVessel } from '../src/vessels/vessel-classes.js';
import {
  getLocalHour,
  groupByHourOfDay,
  HOURS_PER_DAY,
  selectHeardHours,
} from '../src/weekly-forecast/heard-hours.js';
import { findPastWakes } from '../src/weekly-forecast/past-wakes.js';
import { getTypicalHours } from '../src/weekly-forecast/typical-ships.js';

const BLOCK_HOUR_COUNT = 3;
const MIN_HISTORY_HOUR_COUNT = 28 * HOURS_PER_DAY;

const [spotsPath, ...trackPaths] = process.argv.slice(2);
if (!spotsPath || trackPaths.length === 0) throw new Error('Name a spots file and at least one track file');
const reports = (await Promise.all(trackPaths.map((path) => readReports(path)))).flat();
const transits = recordTransits(reports.sort((a, b) => a.timeMs - b.timeMs)).filter(isRelevantVessel);
const intervals = findRecordedIntervals(transits);
const firstHourMs = Math.ceil((intervals[0]?.startMs ?? 0) / HOUR_MS) * HOUR_MS;
const dayMs = HOURS_PER_DAY * HOUR_MS;
const dayStartsMs = range(
  firstHourMs + MIN_HISTORY_HOUR_COUNT * HOUR_MS,
  (intervals.at(-1)?.endMs ?? 0) - dayMs,
  dayMs,
);

const errors: { hourly: number; flat: number }[] = [];
for (const spot of await readSpots(spotsPath)) {
  const target = { ...spot, correction: 1, tideStationId: null, filters: DEFAULT_SPOT_FILTERS };
  const timeZone = getTimeZone(spot);
  const wakes = await findPastWakes(transits, spot);
  for (const dayStartMs of dayStartsMs) {
    const heardHoursMs = selectHeardHours(
      intervals.map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, dayStartMs) })),
    );
    const counts = getTypicalHours(wakes, groupByHourOfDay(heardHoursMs, timeZone), target, []).map(
      ({ typicalShips }) => typicalShips?.count ?? 0,
    );
    for (const startMs of range(dayStartMs, dayStartMs + dayMs, BLOCK_HOUR_COUNT * HOUR_MS)) {
      const endMs = startMs + BLOCK_HOUR_COUNT * HOUR_MS;
      const trueCount = wakes.filter(
        ({ arrivalTimeMs }) => arrivalTimeMs >= startMs && arrivalTimeMs < endMs,
      ).length;
      const hourlyCount = sum(
        range(startMs, endMs, HOUR_MS).map((hourMs) => counts[getLocalHour(hourMs, timeZone)] ?? 0),
      );
      errors.push({ hourly: hourlyCount - trueCount, flat: BLOCK_HOUR_COUNT * mean(counts) - trueCount });
    }
  }
}

const [hourly, flat] = (['hourly', 'flat'] as const).map(
  (model) => sumBy(errors, (error) => error[model] ** 2) / errors.length,
);
console.log(`${dayStartsMs.length} days, ${errors.length} blocks of ${BLOCK_HOUR_COUNT} h`);
console.log(
  `Mean squared error: ${hourly?.toFixed(2)} by hour of the day, ${flat?.toFixed(2)} by a flat mean`,
);
