import { Command } from 'commander';

export function createImportTracksCommand(): Command {
  return new Command('import-tracks');
}
