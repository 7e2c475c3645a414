import { Command } from 'commander';
import { createBacktestCommand } from './backtest/backtest.command.js';
import { exitWithError } from './common/errors.js';
import { createImportFerriesCommand } from './ferries/import-ferries.command.js';
import { createSetFerryLengthCommand } from './ferries/set-ferry-length.command.js';
import { createImportPlacesCommand } from './places/import-places.command.js';
import { createImportTracksCommand } from './route-prediction/import-tracks.command.js';
import { createGrantPlanCommand } from './subscription/grant-plan.command.js';
import { createCheckFeedCommand } from './vessels/feed/check-feed.command.js';
import { createBacktestWindCommand } from './wind/backtest-wind.command.js';

// npm runs scripts in the package directory. File arguments are relative to where the operator typed the command.
process.chdir(process.env.INIT_CWD ?? '.');

await new Command('wakefront')
  .description('Operator commands')
  .addCommand(createCheckFeedCommand())
  .addCommand(createImportTracksCommand())
  .addCommand(createImportFerriesCommand())
  .addCommand(createSetFerryLengthCommand())
  .addCommand(createImportPlacesCommand())
  .addCommand(createBacktestCommand())
  .addCommand(createBacktestWindCommand())
  .addCommand(createGrantPlanCommand())
  .parseAsync()
  .catch(exitWithError);
