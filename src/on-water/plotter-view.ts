import { clamp } from 'es-toolkit';
import { pointRotate } from 'geometric';
import type { Point, Size } from '@/services/map';
import { addVectors, type Vector, ZERO_VECTOR } from './geometry/vectors';

/** How far the boat may leave the middle of the clear area, as a share of that area's size. */
const MAX_BOAT_SHIFT = 0.36;
/** Room between a target and the edge of the clear area. */
const TARGET_PADDING_PT = 28;

/** The part of the screen that no panel covers, in points. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PlotterView extends Size {
  clearArea: Area;
  boatPoint: Point;
  metersPerPoint: number;
  /** The compass bearing that points up. */
  upBearingDeg: number;
}

type ViewScale = Pick<PlotterView, 'metersPerPoint' | 'upBearingDeg'>;

function toScreenOffset({ metersPerPoint, upBearingDeg }: ViewScale, vector: Vector): Point {
  const [rightM, upM] = pointRotate(vector, upBearingDeg);
  return { x: rightM / metersPerPoint, y: -upM / metersPerPoint };
}

/**
 * Returns the boat's coordinate on one axis of the screen. Each offset in turn narrows the permitted interval
 * to keep its target between `start` and `end`, as far as the earlier ones allow.
 */
function getBoatCoordinate(start: number, end: number, targetOffsets: number[]): number {
  const maxShift = Math.max(0, end - start) * MAX_BOAT_SHIFT;
  let min = (start + end) / 2 - maxShift;
  let max = (start + end) / 2 + maxShift;
  for (const offset of targetOffsets) {
    min = clamp(start + TARGET_PADDING_PT - offset, min, max);
    max = clamp(end - TARGET_PADDING_PT - offset, min, max);
  }
  return (min + max) / 2;
}

/** Positions the boat so that `targets`, most important first, lie in the clear area. */
export function createPlotterView(options: Omit<PlotterView, 'boatPoint'>, targets: Vector[]): PlotterView {
  const { left, top, right, bottom } = options.clearArea;
  const offsets = targets.map((target) => toScreenOffset(options, target));
  return {
    ...options,
    boatPoint: {
      x: getBoatCoordinate(
        left,
        right,
        offsets.map(({ x }) => x),
      ),
      y: getBoatCoordinate(
        top,
        bottom,
        offsets.map(({ y }) => y),
      ),
    },
  };
}

/** `vector` is measured from the boat. */
export function toScreenPoint(view: PlotterView, vector: Vector): Point {
  const offset = toScreenOffset(view, vector);
  return { x: view.boatPoint.x + offset.x, y: view.boatPoint.y + offset.y };
}

/** Returns SVG `points` for a shape whose offsets are measured from `origin`. */
export function toSvgPoints(view: PlotterView, shape: Vector[], origin: Vector = ZERO_VECTOR): string {
  return shape
    .map((offset) => toScreenPoint(view, addVectors(origin, offset)))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

/** Returns the distance from the boat to the farthest corner of the screen. */
export function getViewRadiusPt({ width, height, boatPoint }: PlotterView): number {
  return Math.hypot(Math.max(boatPoint.x, width - boatPoint.x), Math.max(boatPoint.y, height - boatPoint.y));
}

/** Returns where the line from the boat to `point` leaves the clear area, or null if `point` is inside it. */
export function findEdgePoint(
  { boatPoint, clearArea }: PlotterView,
  point: Point,
  paddingPt: number,
): Point | null {
  const getShare = (from: number, to: number, min: number, max: number): number =>
    to === from ? 1 : (clamp(to, min + paddingPt, max - paddingPt) - from) / (to - from);
  const share = Math.min(
    getShare(boatPoint.x, point.x, clearArea.left, clearArea.right),
    getShare(boatPoint.y, point.y, clearArea.top, clearArea.bottom),
  );
  if (share >= 1) return null;
  return {
    x: boatPoint.x + (point.x - boatPoint.x) * share,
    y: boatPoint.y + (point.y - boatPoint.y) * share,
  };
}

/** Returns a point for each of `anchors`, moved sideways in steps until it is clear of the boat and the earlier ones. */
export function separateMarkers(
  { boatPoint, clearArea }: PlotterView,
  anchors: Point[],
  spacingPt: number,
): { anchor: Point; point: Point }[] {
  const takenPoints = [boatPoint];
  const stepPt = boatPoint.x > (clearArea.left + clearArea.right) / 2 ? -spacingPt : spacingPt;
  return anchors.map((anchor) => {
    const point = { ...anchor };
    while (takenPoints.some(({ x, y }) => Math.hypot(point.x - x, point.y - y) < spacingPt - 1))
      point.x += stepPt;
    takenPoints.push(point);
    return { anchor, point };
  });
}
