import { range } from 'es-toolkit';
import type { Point } from '@/services/map';
import { createWakeShape, type Segment } from '@/vessels/wake-shape';

const CREST_COUNT = 16;
const ARM_PIECE_COUNT = 12;
/** In ship lengths. */
const WAKE_LENGTH = 1.5;
const ARM_WIDTH = 0.007;
const CREST_WIDTH = 0.005;
const WASH_STREAK_OFFSETS = [-0.3, 0, 0.3];

export interface WakeMesh {
  vertices: Float32Array;
  /** White with an opacity for each vertex, so that the wake fades astern. */
  colors: Float32Array;
}

function splitSegment({ from, to }: Segment): Segment[] {
  const getPoint = (index: number): Point => ({
    x: from.x + ((to.x - from.x) * index) / ARM_PIECE_COUNT,
    y: from.y + ((to.y - from.y) * index) / ARM_PIECE_COUNT,
  });
  return range(ARM_PIECE_COUNT).map((index) => ({ from: getPoint(index), to: getPoint(index + 1) }));
}

/** Returns the corners of the two triangles that give `segment` a width. */
function createStrip({ from, to }: Segment, width: number): Point[] {
  const scale = width / 2 / Math.hypot(to.x - from.x, to.y - from.y);
  const shiftPoint = ({ x, y }: Point, side: number): Point => ({
    x: x + side * (to.y - from.y) * scale,
    y: y - side * (to.x - from.x) * scale,
  });
  const [fromLeft, fromRight] = [shiftPoint(from, -1), shiftPoint(from, 1)];
  const [toLeft, toRight] = [shiftPoint(to, -1), shiftPoint(to, 1)];
  return [fromLeft, toLeft, toRight, fromLeft, toRight, fromRight];
}

/** Builds the wake on the water, from the bow of a ship one unit long whose beam is `beamRatio`. */
export function createWakeMesh(beamRatio: number): WakeMesh {
  const { portTip, starboardTip, crests } = createWakeShape(WAKE_LENGTH, CREST_COUNT);
  const arms = [portTip, starboardTip].map((to) => ({ from: { x: 0, y: 0 }, to }));
  const washStreaks = WASH_STREAK_OFFSETS.map((offset) => ({
    from: { x: offset * beamRatio, y: 0.95 },
    to: { x: 1.6 * offset * beamRatio, y: WAKE_LENGTH },
  }));
  const points = [
    ...[...arms, ...washStreaks].flatMap(splitSegment).flatMap((segment) => createStrip(segment, ARM_WIDTH)),
    ...crests.flatMap((crest) => createStrip(crest, CREST_WIDTH)),
  ];
  return {
    vertices: new Float32Array(points.flatMap(({ x, y }) => [0.5 - y, 0, x])),
    colors: new Float32Array(points.flatMap(({ y }) => [1, 1, 1, Math.max(0, 1 - y / WAKE_LENGTH) ** 0.8])),
  };
}
