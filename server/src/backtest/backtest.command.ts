import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { readReports } from '../route-prediction/track-files.js';
import { runBacktest } from './backtest.js';
import { readRoutes, readSpots } from './input-files.js';
import { formatPredictionRows, formatReport } from './report.js';

interface BacktestOptions {
  history?: string;
  test: string;
  spots: string;
  routes?: string;
  output?: string;
}

export function createBacktestCommand(): Command {
  return new Command('backtest')
    .description('Replay recorded traffic through the route predictor and score it beside dead reckoning.')
    .option('--history <file>', 'Marine Cadastre CSV for the route library; omit it to measure a new server')
    .requiredOption('--test <file>', 'Marine Cadastre CSV to replay')
    .requiredOption('--spots <file>', 'CSV with the columns name, lat, lon')
    .option('--routes <file>', 'GeoJSON LineStrings of untimed routes for the library')
    .option(
      '--output <file>',
      'write mmsi,report_time,spot,arrival_time for every prediction after each report',
    )
    .action(async (options: BacktestOptions) => {
      const spots = await readSpots(options.spots);
      const routes = options.routes ? await readRoutes(options.routes) : [];
      const testReports = await readReports(options.test);
      if (testReports.length === 0) throw new Error(`${options.test} has no position report`);
      const result = runBacktest({
        spots,
        routes,
        testReports,
        historyReports: options.history ? await readReports(options.history) : [],
      });
      console.log(formatReport(result));
      if (options.output)
        await pipeline(formatPredictionRows(result.forecasts), createWriteStream(options.output));
    });
}
