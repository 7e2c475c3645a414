import { range } from 'es-toolkit';
import { pointInPolygon } from 'geometric';
import type { Coordinate } from '../common/geometry.js';
import { METERS_PER_FOOT, METERS_PER_SECOND_PER_KNOT, RADIANS_PER_DEGREE } from '../common/units.js';
import type { VesselType } from '../vessels/vessel.js';
import { getDistanceFromHullM, getHullRadiusM, type Hull, MIN_RELIABLE_COURSE_SPEED_KN } from './hull.js';
import { getOffset, getOffsetAtBearing, type Offset, rotateToHeading } from './offsets.js';

export const STAND_OFF_DISTANCE_M = 300 * METERS_PER_FOOT;
const MIN_BOW_ZONE_LENGTH_M = 500;
const BOW_ZONE_TRAVEL_S = 60;
const BOW_ZONE_HALF_ANGLE_DEG = 12;
const BOW_ZONE_ARC_STEP_DEG = 4;
const SECURITY_DISTANCE_M = 1500 * METERS_PER_FOOT;
const SECURITY_ZONE_TYPES: VesselType[] = ['ferry', 'passenger', 'tanker'];
const ARC_STEP_DEG = 15;

export type ZoneKind = 'stand-off' | 'bow';

/** Clockwise polygons. Each zone is convex, which the app's intersection test relies on. */
export interface ZoneShapes {
  standOff: Offset[];
  /** Null for a stopped hull that is small or may point anywhere. */
  bow: Offset[] | null;
  /** The stand-off zone extended astern over a tow. Null without one. */
  tow: Offset[] | null;
  /** The boundary of all zones together, to draw. */
  outline: Offset[];
}

/** Returns vertices whose edges touch the arc from outside, so that the polygon never cuts into a zone. */
function getEnclosingArc(center: Offset, radiusM: number, fromDeg: number, toDeg: number): Offset[] {
  const vertexRadiusM = radiusM / Math.cos((ARC_STEP_DEG / 2) * RADIANS_PER_DEGREE);
  return range(fromDeg, toDeg, ARC_STEP_DEG).map((bearingDeg) =>
    getOffsetAtBearing(bearingDeg + ARC_STEP_DEG / 2, vertexRadiusM, center),
  );
}

function getBowZoneLengthM({ speedKn }: Hull): number {
  return Math.max(MIN_BOW_ZONE_LENGTH_M, speedKn * METERS_PER_SECOND_PER_KNOT * BOW_ZONE_TRAVEL_S);
}

/** Heading north: as wide as the stand-off zone at the bow, then a widening sector with a round end. */
function getNorthboundBowZone(hull: Hull): Offset[] {
  const bowM = hull.lengthM / 2;
  const halfWidthM = hull.beamM / 2 + STAND_OFF_DISTANCE_M;
  const apexToBowM = halfWidthM / Math.tan(BOW_ZONE_HALF_ANGLE_DEG * RADIANS_PER_DEGREE);
  const farEnd = range(-BOW_ZONE_HALF_ANGLE_DEG, BOW_ZONE_HALF_ANGLE_DEG + 1, BOW_ZONE_ARC_STEP_DEG).map(
    (bearingDeg) =>
      getOffsetAtBearing(bearingDeg, apexToBowM + getBowZoneLengthM(hull), [0, bowM - apexToBowM]),
  );
  return [[-halfWidthM, bowM], ...farEnd, [halfWidthM, bowM]];
}

/** A hull that may point anywhere gets the circles that contain its zones at every heading. */
function getCircularZoneShapes(hull: Hull): ZoneShapes {
  const getCircle = (clearanceM: number): Offset[] =>
    getEnclosingArc([0, 0], getHullRadiusM(hull) + clearanceM, 0, 360);
  const standOff = getCircle(STAND_OFF_DISTANCE_M);
  const bow = hull.speedKn >= MIN_RELIABLE_COURSE_SPEED_KN ? getCircle(getBowZoneLengthM(hull)) : null;
  const tow = hull.towLengthM > 0 ? getCircle(hull.towLengthM + STAND_OFF_DISTANCE_M) : null;
  const isTowOutermost = hull.towLengthM + STAND_OFF_DISTANCE_M > getBowZoneLengthM(hull);
  return { standOff, bow, tow, outline: (isTowOutermost ? tow : bow) ?? tow ?? standOff };
}

/** Heading north: the rounded end of a stand-off zone whose stern is `asternM` behind the center of the hull. */
function getNorthboundSternArcs({ beamM }: Hull, asternM: number): Offset[] {
  return [
    ...getEnclosingArc([beamM / 2, -asternM], STAND_OFF_DISTANCE_M, 90, 180),
    ...getEnclosingArc([-beamM / 2, -asternM], STAND_OFF_DISTANCE_M, 180, 270),
  ];
}

export function getZoneShapes(hull: Hull): ZoneShapes {
  const { bowBearingDeg, lengthM, towLengthM, isSmallAtRest } = hull;
  if (bowBearingDeg === null) return getCircularZoneShapes(hull);
  const sternArcs = getNorthboundSternArcs(hull, lengthM / 2);
  const bowArcs = rotateToHeading(sternArcs, 180);
  const towEndArcs = getNorthboundSternArcs(hull, lengthM / 2 + towLengthM);
  const towStartArcs = rotateToHeading(getNorthboundSternArcs(hull, -lengthM / 2), 180);
  const bowZone = isSmallAtRest ? null : getNorthboundBowZone(hull);
  return {
    standOff: rotateToHeading([...bowArcs, ...sternArcs], bowBearingDeg),
    bow: bowZone && rotateToHeading(bowZone, bowBearingDeg),
    tow: towLengthM > 0 ? rotateToHeading([...towStartArcs, ...towEndArcs], bowBearingDeg) : null,
    outline: rotateToHeading([...(bowZone ?? bowArcs), ...towEndArcs], bowBearingDeg),
  };
}

/** Returns the zone that contains `position`, with no margin. The zone of a tow counts as the stand-off zone. */
export function findZoneAt(hull: Hull, position: Coordinate): ZoneKind | null {
  if (getDistanceFromHullM(hull, position) <= STAND_OFF_DISTANCE_M) return 'stand-off';
  const { bow, tow } = getZoneShapes(hull);
  const offset = getOffset(hull.center, position);
  if (tow && pointInPolygon(offset, tow)) return 'stand-off';
  return bow && pointInPolygon(offset, bow) ? 'bow' : null;
}

/** Returns the radius that keeps 500 yd from every part of the hull, for types that can have a legal zone. */
export function getSecurityRadiusM(hull: Hull, type: VesselType): number | null {
  return SECURITY_ZONE_TYPES.includes(type) ? getHullRadiusM(hull) + SECURITY_DISTANCE_M : null;
}
