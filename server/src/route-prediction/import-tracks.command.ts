import { Command } from 'commander';
import { SystemClock } from '../common/clock.js';
import { runWithDataSource } from '../database/run-with-data-source.js';
import { ShipHistoryRepository } from '../ship-history/ship-history.repository.js';
import { importTracks } from './import-tracks.js';
import { TransitRepository } from './transit-repository.js';

export function createImportTracksCommand(): Command {
  return new Command('import-tracks')
    .description(
      'Add past transits to the route library and the weekly forecast. Running servers load them within a minute.',
    )
    .argument('<files...>', 'Marine Cadastre CSV files, plain or gzip')
    .action((paths: string[]) =>
      runWithDataSource(async (dataSource) => {
        const repository = new TransitRepository(dataSource);
        const historyRepository = new ShipHistoryRepository(dataSource);
        for (const path of paths)
          console.log(await importTracks(repository, historyRepository, path, new SystemClock().getTimeMs()));
      }),
    );
}
