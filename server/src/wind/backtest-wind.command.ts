import { Command } from 'commander';

export function createBacktestWindCommand(): Command {
  return new Command('backtest-wind');
}
