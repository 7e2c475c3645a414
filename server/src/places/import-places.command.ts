import { Command } from 'commander';
import { getErrorMessage } from '../common/errors.js';
import { runWithDataSource } from '../database/run-with-data-source.js';
import { importPlaces } from './import-places.js';
import { ImportedPlace } from './imported-place.entity.js';
import { PlacesRepository } from './places.repository.js';

export function createImportPlacesCommand(): Command {
  return new Command('import-places')
    .description('Add coastal names from GNIS Domestic Names files to place search')
    .argument('<files...>', 'unzipped DomesticNames_*.txt files')
    .action((paths: string[]) =>
      runWithDataSource(async (dataSource) => {
        const repository = new PlacesRepository(dataSource.getRepository(ImportedPlace));
        for (const path of paths) await importFile(repository, path);
      }),
    );
}

async function importFile(repository: PlacesRepository, path: string): Promise<void> {
  try {
    const summary = await importPlaces(repository, path);
    console.log(
      `${path}: ${summary.importedCount} places imported, ${summary.ignoredCount} rows ignored (other class, inland or outside coverage)`,
    );
    if (summary.invalidCount > 0) {
      console.warn(
        `${path}: ${summary.invalidCount} invalid rows skipped, the first at ${summary.firstInvalidReason}`,
      );
    }
  } catch (error) {
    throw new Error(`${path}: ${getErrorMessage(error)}`, { cause: error });
  }
}
