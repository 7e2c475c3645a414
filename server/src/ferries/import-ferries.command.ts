import { Command } from 'commander';
import { SystemClock } from '../common/clock.js';
import { getErrorMessage } from '../common/errors.js';
import { runWithDataSource } from '../database/run-with-data-source.js';
import { FerriesRepository } from './ferries.repository.js';
import { importTimetable } from './import-timetable.js';

export function createImportFerriesCommand(): Command {
  return new Command('import-ferries')
    .description("Import the ferry routes of GTFS feeds. Each replaces its agencies' earlier timetables.")
    .argument('[sources...]', 'paths or HTTP addresses of GTFS zips')
    .option('--remove <agency>', 'delete the timetable with this agency_name')
    .action(async (sources: string[], { remove }: { remove?: string }) => {
      if (sources.length === 0 && !remove) throw new Error('Name at least one GTFS zip, or use --remove');
      await runWithDataSource(async (dataSource) => {
        const repository = new FerriesRepository(dataSource);
        if (remove) await removeTimetable(repository, remove);
        for (const source of sources) await importSource(repository, source);
      });
    });
}

/** An invalid feed fails the command, but not the feeds after it. */
async function importSource(repository: FerriesRepository, source: string): Promise<void> {
  try {
    console.log((await importTimetable(repository, source, new SystemClock().getTimeMs())).summary);
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}

async function removeTimetable(repository: FerriesRepository, agencyName: string): Promise<void> {
  if (!(await repository.deleteTimetable(agencyName)))
    throw new Error(`No timetable has the agency_name "${agencyName}"`);
  console.log(`Removed the timetable of ${agencyName}`);
}
