import { Command } from 'commander';
import { readArchivedForecasts, readArchivedObservations } from './skill-files.js';
import { backtestCorrection, type LeadScore } from './wind-backtest.js';

const PRINTED_LEAD_HOURS = new Set([1, 2, 3, 6, 9, 12, 24, 48]);

export function createBacktestWindCommand(): Command {
  return new Command('backtest-wind')
    .description('Measure the buoy correction against archived forecasts and observations')
    .argument(
      '<forecasts>',
      'CSV: station_id, model, run_time_utc, available_time_utc, valid_time_utc, speed_10m_kn',
    )
    .argument('<observations>', 'CSV: station_id, time_utc, speed_10m_kn')
    .action(async (forecastsPath: string, observationsPath: string) => {
      const scores = backtestCorrection(
        await readArchivedForecasts(forecastsPath),
        await readArchivedObservations(observationsPath),
      );
      if (scores.length === 0) {
        throw new Error(`${forecastsPath} and ${observationsPath} share no station with two observed hours`);
      }
      console.log(formatScores(scores));
    });
}

function formatScores(scores: LeadScore[]): string {
  const rows = [
    ['Lead (h)', 'Cases', 'Raw (kn)', 'Corrected (kn)', 'Improvement'],
    ...scores
      .filter(({ leadHours }) => PRINTED_LEAD_HOURS.has(leadHours))
      .map(({ leadHours, caseCount, rawErrorKn, correctedErrorKn }) => [
        String(leadHours),
        String(caseCount),
        rawErrorKn.toFixed(2),
        correctedErrorKn.toFixed(2),
        `${(rawErrorKn > 0 ? 100 * (1 - correctedErrorKn / rawErrorKn) : 0).toFixed(1)}%`,
      ]),
  ];
  const worseLeads = scores.filter((score) => score.correctedErrorKn > score.rawErrorKn);
  return [
    'Mean absolute error of wind speed',
    ...rows.map((cells) => cells.map((cell) => cell.padStart(15)).join('')),
    `Leads worse than raw, of ${scores.length}: ${worseLeads.map(({ leadHours }) => `${leadHours} h`).join(', ') || 'none'}`,
  ].join('\n');
}
