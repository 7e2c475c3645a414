import { Command, InvalidArgumentError } from 'commander';
import { uniqBy } from 'es-toolkit';
import { runWithDataSource } from '../database/run-with-data-source.js';
import { FerriesRepository } from './ferries.repository.js';
import { type Crossing, getRouteId, getTerminalNames } from './timetable.js';

const MIN_LENGTH_M = 5;
const MAX_LENGTH_M = 300;

export function createSetFerryLengthCommand(): Command {
  return new Command('set-ferry-length')
    .description(
      "State a route's vessel length, which applies until a vessel is seen. With no argument, list the routes.",
    )
    .argument('[route]', 'a route id from the list')
    .argument('[meters]', 'length of the vessel', parseLengthM)
    .action((routeId?: string, lengthM?: number) =>
      runWithDataSource(async (dataSource) => {
        const repository = new FerriesRepository(dataSource);
        if (routeId !== undefined) await setRouteLength(repository, routeId, lengthM);
        const lengthsMByRouteId = await repository.findLengthsMByRouteId();
        for (const crossing of await findRoutes(repository)) {
          const routeLengthM = lengthsMByRouteId.get(getRouteId(crossing));
          const size = routeLengthM ? `${routeLengthM} m` : 'size unknown';
          console.log(`"${getRouteId(crossing)}"  ${getTerminalNames(crossing)}: ${size}`);
        }
      }),
    );
}

export async function setRouteLength(
  repository: FerriesRepository,
  routeId: string,
  lengthM: number | undefined,
): Promise<void> {
  if (lengthM === undefined) throw new Error('Give the length in meters after the route id');
  if (!(await findRoutes(repository)).map(getRouteId).includes(routeId))
    throw new Error(
      `No timetable has the route "${routeId}". Run set-ferry-length alone to list the routes.`,
    );
  await repository.saveStatedLength(routeId, lengthM);
}

async function findRoutes(repository: FerriesRepository): Promise<Crossing[]> {
  const checksums = await repository.findTimetableChecksums();
  const timetables = await Promise.all(checksums.map((checksum) => repository.getTimetable(checksum)));
  return uniqBy(
    timetables.flatMap(({ crossings }) => crossings),
    getRouteId,
  );
}

function parseLengthM(text: string): number {
  const lengthM = Number(text);
  if (lengthM >= MIN_LENGTH_M && lengthM <= MAX_LENGTH_M) return lengthM;
  throw new InvalidArgumentError(`Expected a number from ${MIN_LENGTH_M} to ${MAX_LENGTH_M}.`);
}
