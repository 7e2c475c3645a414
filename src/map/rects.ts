import type { Point, Rect, Size } from '@/services/map';
import { RADIANS_PER_DEGREE } from '@/units/conversions';

export function createCenteredRect(width: number, height: number): Rect {
  return { x: -width / 2, y: -height / 2, width, height };
}

export function getScreenRect({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function translateRect(rect: Rect, offset: Point): Rect {
  return { ...rect, x: rect.x + offset.x, y: rect.y + offset.y };
}

export function padRect({ x, y, width, height }: Rect, padding: number): Rect {
  return { x: x - padding, y: y - padding, width: width + 2 * padding, height: height + 2 * padding };
}

/** Returns the area that `rect` passes over while it moves by `offset`. */
export function sweepRect({ x, y, width, height }: Rect, offset: Point): Rect {
  return {
    x: x + Math.min(0, offset.x),
    y: y + Math.min(0, offset.y),
    width: width + Math.abs(offset.x),
    height: height + Math.abs(offset.y),
  };
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getOverlapArea(first: Rect, second: Rect): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

export function containsPoint(rect: Rect, point: Point): boolean {
  return containsRect(rect, { ...point, width: 0, height: 0 });
}

export function toViewBox({ x, y, width, height }: Rect): string {
  return `${x} ${y} ${width} ${height}`;
}

/** Returns the smallest rectangle around `points`, which must not be empty. */
export function getEnclosingRect(points: readonly Point[]): Rect {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.floor(Math.min(...xValues));
  const y = Math.floor(Math.min(...yValues));
  return { x, y, width: Math.ceil(Math.max(...xValues)) - x, height: Math.ceil(Math.max(...yValues)) - y };
}

/** Turns `point` clockwise about the origin, as SVG's `rotate` does. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
