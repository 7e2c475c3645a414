import { Command } from 'commander';

export function createImportPlacesCommand(): Command {
  return new Command('import-places');
}
