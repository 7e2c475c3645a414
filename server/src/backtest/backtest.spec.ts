import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createReports, DOGLEG, formatMarineCadastre } from '../../test/support/route-prediction.js';
import { writeTemporaryFile } from '../../test/support/temporary-files.js';
import { getDestination } from '../common/geometry.js';
import { DAY_MS } from '../common/units.js';
import { createBacktestCommand } from './backtest.command.js';
import { type BacktestInput, runBacktest } from './backtest.js';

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

    expect(runBacktest(INPUT).routePrediction.scores).toMatchObject([
      perfectScore,
      perfectScore,
      perfectScore,
    ]);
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

  it('calibrates no window with a later report', () => {
    const laterReports = createReports(LONG_DOGLEG, { mmsi: 366_000_300, startMs: 2 * DAY_MS });

    const { forecasts } = runBacktest({ ...INPUT, testReports: [...TEST_REPORTS, ...laterReports] });

    expect(forecasts.slice(0, TEST_REPORTS.length)).toEqual(runBacktest(INPUT).forecasts);
  });

  it('scores its forecasts at sample points as a server does', () => {
    expect(runBacktest(INPUT).record.getCounts('washington-coast', 20).accurateCount).toBeGreaterThan(0);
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
  async function runCommand() {
    const log = vi.spyOn(console, 'log').mockImplementation(() => {});
    onTestFinished(() => log.mockRestore());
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
    return { printedText: log.mock.calls[0]![0], outputCsv: await readFile(paths.output, 'utf8') };
  }

  it('prints the score table', async () => {
    expect((await runCommand()).printedText).toMatch(
      /Recall +100.0 \/ 100.0 \/ 0.0% +100.0 \/ 100.0 \/ 100.0%/,
    );
  });

  it('writes the predictions to the output file', async () => {
    expect((await runCommand()).outputCsv).toMatch(
      /^mmsi,report_time,spot,arrival_time\n366000100,1970-01-02T00:03:00.000Z,"North, outer",1970-01-02T01:12:/,
    );
  });
});
