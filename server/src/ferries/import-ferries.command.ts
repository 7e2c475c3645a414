import { Command } from 'commander';
import type { Repository } from 'typeorm';
import { SystemClock } from '../common/clock.js';
import { getErrorMessage } from '../common/errors.js';
import { runWithDataSource } from '../database/run-with-data-source.js';
import { TimetableEntity } from './ferry.entity.js';
import { importTimetable } from './import-timetable.js';

export function createImportFerriesCommand(): Command {
  return new Command('import-ferries')
    .description("Import the ferry routes of GTFS feeds. Each replaces its operator's earlier timetable.")
    .argument('[sources...]', 'paths or HTTP addresses of GTFS zips')
    .option('--remove <agency>', 'delete the timetable of the operator with this agency_name')
    .action(async (sources: string[], { remove }: { remove?: string }) => {
      if (sources.length === 0 && !remove) throw new Error('Name at least one GTFS zip, or use --remove');
      await runWithDataSource(async (dataSource) => {
        const repository = dataSource.getRepository(TimetableEntity);
        if (remove) await removeTimetable(repository, remove);
        for (const source of sources) await importSource(repository, source);
      });
    });
}

/** A broken feed fails the command, but not the feeds after it. */
async function importSource(repository: Repository<TimetableEntity>, source: string): Promise<void> {
  try {
    console.log((await importTimetable(repository, source, new SystemClock().getTimeMs())).summary);
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = 1;
  }
}

async function removeTimetable(repository: Repository<TimetableEntity>, agencyName: string): Promise<void> {
  const { affected } = await repository.delete({ agencyName });
  if (!affected) throw new Error(`No timetable has the agency_name "${agencyName}"`);
  console.log(`Removed the timetable of ${agencyName}`);
}
