import type { LonLat } from '../../src/common/geometry.js';

/** An invented ferry service between two real terminals. Its coordinates are model-labelled. */
export interface FerryService {
  terminalNames: [string, string];
  /** From the first terminal to the second. */
  waypoints: LonLat[];
  crossingMinutes: number;
  /** Divides an hour, so that departures fall on the same minutes in every time zone. */
  headwayMinutes: 30 | 60;
  /** Minute of the hour at which a ferry leaves the first terminal. */
  departureMinute: number;
  lengthM: number;
  beamM: number;
  /** A round trip takes one headway for each vessel. */
  vesselNames: string[];
}

// prettier-ignore
export const FERRY_SERVICES: FerryService[] = [
  {
    terminalNames: ['Seattle', 'Bainbridge Island'],
    waypoints: [[-122.343, 47.6026], [-122.41, 47.606], [-122.485, 47.607], [-122.495, 47.611], [-122.4985, 47.619], [-122.508, 47.622]],
    crossingMinutes: 30, headwayMinutes: 60, departureMinute: 10, lengthM: 140, beamM: 27,
    vesselNames: ['MADRONA', 'SALAL'],
  },
  {
    terminalNames: ['Seattle Pier 50', 'Kingston Marina'],
    waypoints: [[-122.343, 47.5995], [-122.4, 47.615], [-122.445, 47.645], [-122.459, 47.67], [-122.455, 47.75], [-122.47, 47.783], [-122.494, 47.7925]],
    crossingMinutes: 40, headwayMinutes: 60, departureMinute: 35, lengthM: 43, beamM: 12,
    vesselNames: ['SWIFT AUK', 'SWIFT LOON'],
  },
  {
    terminalNames: ['Edmonds', 'Kingston'],
    waypoints: [[-122.386, 47.8135], [-122.396, 47.816], [-122.48, 47.7925], [-122.493, 47.7945]],
    crossingMinutes: 20, headwayMinutes: 30, departureMinute: 20, lengthM: 134, beamM: 26,
    vesselNames: ['HEMLOCK', 'TRILLIUM'],
  },
  {
    terminalNames: ['Port Townsend', 'Coupeville'],
    waypoints: [[-122.758, 48.11], [-122.745, 48.109], [-122.676, 48.15], [-122.673, 48.156]],
    crossingMinutes: 24, headwayMinutes: 60, departureMinute: 45, lengthM: 83, beamM: 20,
    vesselNames: ['CAMAS'],
  },
  {
    terminalNames: ['Horseshoe Bay', 'Departure Bay'],
    waypoints: [[-123.271, 49.378], [-123.272, 49.385], [-123.29, 49.386], [-123.31, 49.365], [-123.33, 49.32], [-123.43, 49.295], [-123.91, 49.21], [-123.948, 49.2055], [-123.956, 49.198]],
    crossingMinutes: 95, headwayMinutes: 60, departureMinute: 25, lengthM: 160, beamM: 28,
    vesselNames: ['ARBUTUS COAST', 'CEDAR COAST', 'GARRY OAK COAST', 'SITKA COAST'],
  },
  {
    terminalNames: ['San Francisco', 'Larkspur'],
    waypoints: [[-122.39, 37.797], [-122.388, 37.808], [-122.406, 37.86], [-122.415, 37.882], [-122.45, 37.922], [-122.478, 37.929], [-122.496, 37.936]],
    crossingMinutes: 30, headwayMinutes: 60, departureMinute: 5, lengthM: 44, beamM: 11,
    vesselNames: ['MANZANITA', 'TOYON'],
  },
  {
    terminalNames: ['San Pedro', 'Avalon'],
    waypoints: [[-118.272, 33.728], [-118.264, 33.716], [-118.248, 33.709], [-118.248, 33.69], [-118.315, 33.355], [-118.321, 33.347]],
    crossingMinutes: 55, headwayMinutes: 60, departureMinute: 15, lengthM: 44, beamM: 10,
    vesselNames: ['GARIBALDI JET', 'KELP RUNNER'],
  },
  {
    terminalNames: ['Galveston', 'Port Bolivar'],
    waypoints: [[-94.772, 29.3335], [-94.773, 29.34], [-94.783, 29.353], [-94.781, 29.361]],
    crossingMinutes: 15, headwayMinutes: 30, departureMinute: 0, lengthM: 80, beamM: 20,
    vesselNames: ['SPOONBILL', 'SANDERLING'],
  },
];

export function getReturnDelayMinutes({ headwayMinutes, vesselNames }: FerryService): number {
  return (headwayMinutes * vesselNames.length) / 2;
}
