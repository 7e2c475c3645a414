import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { createReports, DOGLEG, formatMarineCadastre } from '../../test/support/routes.js';
import { writeTemporaryFile } from '../../test/support/temporary-files.js';
import { getDestination } from '../common/geometry.js';
import { DAY_MS } from '../common/units.js';
import { createBacktestCommand } from './backtest.command.js';
import { type BacktestInput, runBacktest } from './backtest.js';
import { readRoutes, readSpots } from './input-files.js';

const LONG_DOGLEG = [{ ...DOGLEG[0]!, minutes: 50 }, DOGLEG[1]!];
const TEST_REPORTS = createReports(LONG_DOGLEG, { startMs: DAY_MS });
const SPOT = { name: 'North, outer', ...getDestination(TEST_REPORTS[70]!, 500, 0) };
const INPUT: BacktestInput = {
  historyReports: createReports(LONG_DOGLEG, { mmsi: 366_000_200 }),
  testReports: TEST_REPORTS,
  spots: [SPOT],
  routes: [],
};

describe('runBacktest', () => {
  it('scores a ship that repeats the history as accurate at every lead', () => {
    const perfectScore = { passCount: 1, accurateFraction: 1, recall: 1, precision: 1, windowFraction: 1 };

    expect(runBacktest(INPUT).routePrediction.scores).toEqual([perfectScore, perfectScore, perfectScore]);
  });

  it('scores dead reckoning as a miss before the turn', () => {
    expect(runBacktest(INPUT).deadReckoning.scores.map(({ recall }) => recall)).toEqual([1, 1, 0]);
  });

  it('counts a predicted pass that never happens against precision', () => {
    const testReports = createReports([{ cog: 0, sog: 15, minutes: 80 }], { startMs: DAY_MS });

    expect(runBacktest({ ...INPUT, testReports }).routePrediction.scores[2]).toMatchObject({
      passCount: 0,
      precision: 0,
    });
  });

  it('uses no test report before its time', () => {
    const { forecasts } = runBacktest({ ...INPUT, historyReports: [] });

    expect(forecasts.slice(0, 50).flatMap(({ predictions }) => predictions)).toEqual([]);
  });

  it('learns from earlier ships of the test file', () => {
    const laterReports = createReports(LONG_DOGLEG, { mmsi: 366_000_300, startMs: 2 * DAY_MS });

    const { routePrediction } = runBacktest({
      ...INPUT,
      historyReports: [],
      testReports: [...TEST_REPORTS, ...laterReports],
    });

    expect(routePrediction.scores[2]).toMatchObject({ passCount: 2, recall: 0.5 });
  });
});

describe('the backtest command', () => {
  it('prints the table and writes the standing predictions', async () => {
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    const paths = {
      history: await writeTemporaryFile('history.csv', formatMarineCadastre(INPUT.historyReports)),
      test: await writeTemporaryFile(
        'test.csv.gz',
        gzipSync(formatMarineCadastre(TEST_REPORTS.toReversed())),
      ),
      spots: await writeTemporaryFile('spots.csv', `name,lat,lon\n"${SPOT.name}",${SPOT.lat},${SPOT.lon}`),
      output: await writeTemporaryFile('output.csv', ''),
    };

    await createBacktestCommand().parseAsync(
      Object.entries(paths).flatMap(([name, path]) => [`--${name}`, path]),
      { from: 'user' },
    );

    expect(log.mock.calls[0]![0]).toMatch(/Recall +100.0 \/ 100.0 \/ 0.0% +100.0 \/ 100.0 \/ 100.0%/);
    expect(await readFile(paths.output, 'utf8')).toMatch(
      /^mmsi,report_time,spot,arrival_time\n366000100,1970-01-02T00:03:00.000Z,"North, outer",1970-01-02T01:12:/,
    );
    log.mockRestore();
  });
});

describe('input files', () => {
  it('reads spots as a spreadsheet saves them', async () => {
    const path = await writeTemporaryFile('spots.csv', '\uFEFFName;Lat;Lon\r\nAlki;47.5;-122.4\r\n;;\r\n');

    expect(await readSpots(path)).toEqual([{ name: 'Alki', lat: 47.5, lon: -122.4 }]);
  });

  it('names the line and column of a bad spot', async () => {
    const path = await writeTemporaryFile('spots.csv', 'name,lat,lon\nAlki,-122.4,47.5');

    await expect(readSpots(path)).rejects.toThrow(/spots.csv: line 2: lat/);
  });

  it('reads a route with the kind of its vessel', async () => {
    const geometry = {
      type: 'LineString',
      coordinates: [
        [-122.4, 47.5],
        [-122.4, 47.6],
      ],
    };
    const features = [{ properties: { vesselType: 60, length: 140 }, geometry }];
    const path = await writeTemporaryFile('routes.geojson.gz', gzipSync(JSON.stringify({ features })));

    expect(await readRoutes(path)).toMatchObject([{ type: 'passenger', lengthM: 140, track: { length: 2 } }]);
  });
});
