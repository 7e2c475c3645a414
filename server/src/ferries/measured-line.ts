import type CheapRuler from 'cheap-ruler';
import {
  type Coordinate,
  createRuler,
  getBearingDeg,
  type LonLat,
  toCoordinate,
  toLonLat,
} from '../common/geometry.js';

/** The course is taken over this distance to either side, which rounds the corners. */
const COURSE_WINDOW_M = 250;

/** A polyline that is addressed by the distance along it. */
export class MeasuredLine {
  readonly lengthM: number;
  private readonly ruler: CheapRuler;

  constructor(readonly waypoints: LonLat[]) {
    this.ruler = createRuler(waypoints[Math.floor(waypoints.length / 2)]?.[1] ?? 0);
    this.lengthM = this.ruler.lineDistance(waypoints);
  }

  getPoint(distanceM: number): Coordinate {
    return toCoordinate(this.ruler.along(this.waypoints, distanceM));
  }

  getCourseDeg(distanceM: number): number {
    return getBearingDeg(
      this.getPoint(distanceM - COURSE_WINDOW_M),
      this.getPoint(distanceM + COURSE_WINDOW_M),
    );
  }

  /** Returns the distance along the line of its point nearest to `coordinate`, and the distance between the two. */
  projectPoint(coordinate: Coordinate): { distanceM: number; offsetM: number } {
    const lonLat = toLonLat(coordinate);
    const { point, index } = this.ruler.pointOnLine(this.waypoints, lonLat);
    return {
      distanceM: this.ruler.lineDistance([...this.waypoints.slice(0, index + 1), point]),
      offsetM: this.ruler.distance(point, lonLat),
    };
  }
}
