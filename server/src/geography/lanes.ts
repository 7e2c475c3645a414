import { isEqual, once } from 'es-toolkit';
import { z } from 'zod';
import type { LonLat } from '../common/geometry.js';
import { lonLatSchema, readDataFile } from './bundled-data.js';

/** A whole route between the sea and a port. */
export interface Lane {
  id: string;
  name: string;
  /** The coverage region of the port. */
  regionId: string;
  /** In travel order. A two-way lane is listed from the sea to the port. */
  waypoints: LonLat[];
  isOneWay: boolean;
  /** The usual speed of a large ship. */
  speedKn: number;
}

const waypointsSchema = z.array(lonLatSchema).min(2);

const legSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The width of the strip around the leg that the shoreline build turns into water. */
  corridorWidthM: z.number().positive(),
  /** From the sea toward the port. */
  waypoints: waypointsSchema,
  /** Present where traffic is separated. Also listed from the sea toward the port. */
  outboundWaypoints: waypointsSchema.optional(),
});

const routeSchema = z.object({
  id: z.string(),
  name: z.string(),
  regionId: z.string(),
  speedKn: z.number().positive(),
  legIds: z.array(z.string()).min(1),
});

/** A stretch of waterway that several lanes can share. */
export type LaneLeg = z.infer<typeof legSchema>;
type Route = z.infer<typeof routeSchema>;

const getLaneFile = once(() =>
  readDataFile('lanes.json', z.object({ legs: z.array(legSchema), routes: z.array(routeSchema) })),
);

export function getLaneLegs(): LaneLeg[] {
  return getLaneFile().legs;
}

/** Returns one polyline for a two-way leg, and one for each direction of a separated leg. */
export function getLegLines({ waypoints, outboundWaypoints }: LaneLeg): LonLat[][] {
  return outboundWaypoints ? [waypoints, outboundWaypoints] : [waypoints];
}

/** A route with any separated leg gives the lanes `ID-inbound` and `ID-outbound`; another gives the two-way lane `ID`. */
export const getLanes = once((): Lane[] => getLaneFile().routes.flatMap(createLanes));

function createLanes({ legIds, ...route }: Route): Lane[] {
  const legs = legIds.map(getLeg);
  const waypoints = joinLines(legs.map((leg) => leg.waypoints));
  if (!legs.some((leg) => leg.outboundWaypoints)) return [{ ...route, waypoints, isOneWay: false }];

  const outboundWaypoints = joinLines(legs.map((leg) => leg.outboundWaypoints ?? leg.waypoints)).reverse();
  return [
    { ...route, id: `${route.id}-inbound`, waypoints, isOneWay: true },
    { ...route, id: `${route.id}-outbound`, waypoints: outboundWaypoints, isOneWay: true },
  ];
}

function getLeg(legId: string): LaneLeg {
  const leg = getLaneLegs().find(({ id }) => id === legId);
  if (!leg) throw new Error(`lanes.json has no leg with id "${legId}"`);
  return leg;
}

function joinLines(lines: LonLat[][]): LonLat[] {
  return lines.flat().filter((point, index, points) => !isEqual(point, points[index - 1]));
}
