import { Command } from 'commander';

export function createImportFerriesCommand(): Command {
  return new Command('import-ferries');
}
