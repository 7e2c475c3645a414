import { round } from 'es-toolkit';
import type { Coordinate } from '../common/geometry.js';

/** About 5 km, close to the grid of the finest model. */
const GRID_STEP_DEG = 0.05;

export interface GridPoint extends Coordinate {
  id: string;
}

export function toGridPoint(coordinate: Coordinate): GridPoint {
  const [lat, lon] = [snapToGrid(coordinate.lat), snapToGrid(coordinate.lon)];
  return { id: `${lat},${lon}`, lat, lon };
}

function snapToGrid(degrees: number): number {
  return round(Math.round(degrees / GRID_STEP_DEG) * GRID_STEP_DEG, 2);
}
