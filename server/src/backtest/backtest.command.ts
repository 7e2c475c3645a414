import { Command } from 'commander';

export function createBacktestCommand(): Command {
  return new Command('backtest');
}
