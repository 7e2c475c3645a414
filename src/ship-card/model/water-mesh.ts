import { range } from 'es-toolkit';
import type { Point } from '@/services/map';
import { createWakeShape, type Segment, type WakeModel } from '@/vessels/wake-shape';

const CREST_COUNT = 16;
const ARM_PIECE_COUNT = 12;
/** In ship lengths. */
const WAKE_LENGTH = 1.5;
const ARM_WIDTH = 0.007;
const CREST_WIDTH = 0.005;
const WASH_STREAK_OFFSETS = [-0.3, 0, 0.3];
/** Just abaft the stem, where the bow meets the water. */
const WAKE_APEX_X = 0.46;
const RIPPLE_COUNT = 170;
const RIPPLE_FIELD_RADIUS = 1.1;
const RIPPLE_LENGTH = 0.03;
const RIPPLE_OPACITY = 0.3;
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** In the wake's frame: x to starboard and y astern of its apex. */
interface WaterVertex extends Point {
  opacity: number;
}

export interface WaterMesh {
  vertices: Float32Array;
  /** White with an opacity for each vertex, so that the lines fade with distance. */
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

function createWakeVertices(beamRatio: number, wakeModel: WakeModel): WaterVertex[] {
  const { portTip, starboardTip, crests } = createWakeShape(wakeModel, WAKE_LENGTH, CREST_COUNT);
  const arms = [portTip, starboardTip].map((to) => ({ from: { x: 0, y: 0 }, to }));
  const washStreaks = WASH_STREAK_OFFSETS.map((offset) => ({
    from: { x: offset * beamRatio, y: 0.9 },
    to: { x: 1.6 * offset * beamRatio, y: WAKE_LENGTH },
  }));
  return [
    ...[...arms, ...washStreaks].flatMap(splitSegment).flatMap((segment) => createStrip(segment, ARM_WIDTH)),
    ...crests.flatMap((crest) => createStrip(crest, CREST_WIDTH)),
  ].map((point) => ({ ...point, opacity: Math.max(0, 1 - point.y / WAKE_LENGTH) ** 0.8 }));
}

/** Scatters short ripples in a sunflower spiral around midships, which is even without looking like a grid. */
function createRippleVertices(): WaterVertex[] {
  return range(RIPPLE_COUNT).flatMap((index) => {
    const radiusShare = Math.sqrt((index + 1) / RIPPLE_COUNT);
    const x = RIPPLE_FIELD_RADIUS * radiusShare * Math.cos(index * GOLDEN_ANGLE_RAD);
    const y = WAKE_APEX_X + RIPPLE_FIELD_RADIUS * radiusShare * Math.sin(index * GOLDEN_ANGLE_RAD);
    const ripple = { from: { x, y }, to: { x: x + RIPPLE_LENGTH / 2, y: y - RIPPLE_LENGTH } };
    return createStrip(ripple, CREST_WIDTH).map((point) => ({
      ...point,
      opacity: RIPPLE_OPACITY * (1 - radiusShare),
    }));
  });
}

/** Builds the ripples and the wake around a ship one unit long whose beam is `beamRatio`. A null `wakeModel` gives no wake. */
export function createWaterMesh(beamRatio: number, wakeModel: WakeModel | null): WaterMesh {
  const vertices = [
    ...createRippleVertices(),
    ...(wakeModel ? createWakeVertices(beamRatio, wakeModel) : []),
  ];
  return {
    vertices: new Float32Array(vertices.flatMap(({ x, y }) => [WAKE_APEX_X - y, 0, x])),
    colors: new Float32Array(vertices.flatMap(({ opacity }) => [1, 1, 1, opacity])),
  };
}
