import { countBy, median } from 'es-toolkit';
import { LEADS_MIN } from '../accuracy/accuracy-parameters.js';
import type { AccuracyRecord } from '../accuracy/accuracy-record.js';
import { createAccuracyReport } from '../accuracy/accuracy-report.js';
import { SECOND_MS } from '../common/units.js';
import { isWakeBlocked } from '../geography/land.js';
import type { BacktestResult, MethodResult } from './backtest.js';
import type { ReportForecast } from './replay.js';
import type { LeadScore, TruePass } from './scoring.js';

const LABEL_WIDTH = 34;
const VALUE_WIDTH = 26;
const FRACTION_LABELS: [keyof LeadScore, string][] = [
  ['accurateFraction', 'Within 2 min'],
  ['recall', 'Recall'],
  ['precision', 'Precision'],
  ['possibleFraction', 'Marked as possible'],
  ['unmarkedPrecision', 'Precision of the unmarked'],
  ['windowFraction', 'Inside the window'],
];

export function formatReport({ truePasses, record, deadReckoning, routePrediction }: BacktestResult): string {
  const formatRow = (label: string, formatMethod: (method: MethodResult) => string): string =>
    label.padEnd(LABEL_WIDTH) +
    formatMethod(deadReckoning).padEnd(VALUE_WIDTH) +
    formatMethod(routePrediction);
  return [
    formatRow(`At ${LEADS_MIN.join(' / ')} min lead`, (method) =>
      method === deadReckoning ? 'Dead reckoning' : 'Route prediction',
    ),
    formatRow('Passes scored', ({ scores }) => scores.map(({ passCount }) => passCount).join(' / ')),
    ...FRACTION_LABELS.map(([key, label]) =>
      formatRow(
        label,
        ({ scores }) => `${scores.map((score) => formatNumber(100 * score[key])).join(' / ')}%`,
      ),
    ),
    formatRow(
      'Median change between reports',
      ({ arrivalChangesMs }) => `${formatNumber(median(arrivalChangesMs) / SECOND_MS)} s`,
    ),
    '',
    ...formatRecord(record),
    '',
    ...formatLandTest(truePasses),
  ].join('\n');
}

function formatRecord(record: AccuracyRecord): string[] {
  return [
    'Scored at sample points in the last 7 days, as a server reports it:',
    ...createAccuracyReport(record).map(
      ({ regionId, leadMinutes, forecastCount, accurateFraction, windowScale }) =>
        `  ${regionId} at ${leadMinutes} min: ${formatNumber(100 * (accurateFraction ?? NaN))}% of ${forecastCount} within 2 min, window scale ${windowScale}`,
    ),
  ];
}

function formatLandTest(truePasses: readonly TruePass[]): string[] {
  const blockedPasses = truePasses.filter(({ pass, spot }) => isWakeBlocked(pass.point, spot));
  const passCounts = countBy(truePasses, ({ spot }) => spot.name);
  return [
    `The land test, which is off above, would remove ${blockedPasses.length} of ${truePasses.length} true passes.`,
    ...Object.entries(countBy(blockedPasses, ({ spot }) => spot.name)).map(
      ([name, blockedCount]) => `  ${name}: ${blockedCount} of ${passCounts[name]}`,
    ),
  ];
}

function formatNumber(value: number): string {
  return Number.isNaN(value) ? '-' : value.toFixed(1);
}

/** Yields CSV text with a row for each prediction that is current after each report. */
export function* formatPredictionRows(forecasts: readonly ReportForecast[]): Generator<string> {
  yield 'mmsi,report_time,spot,arrival_time\n';
  for (const { report, predictions } of forecasts) {
    for (const { spot, arrivalTimeMs } of predictions) {
      const name = /[",\r\n]/.test(spot.name) ? `"${spot.name.replaceAll('"', '""')}"` : spot.name;
      yield `${report.mmsi},${new Date(report.timeMs).toISOString()},${name},${new Date(arrivalTimeMs).toISOString()}\n`;
    }
  }
}
