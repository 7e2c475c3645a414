import { minBy, sumBy } from 'es-toolkit';
import type { Point, Rect, Size } from '@/services/map';
import {
  containsPoint,
  containsRect,
  getOverlapArea,
  intersectsRect,
  sweepRect,
  translateRect,
} from './rects';

/** In order of preference. */
const SIDES = [
  'right',
  'left',
  'above',
  'below',
  'above-left',
  'below-left',
  'above-right',
  'below-right',
] as const;
export type LabelSide = (typeof SIDES)[number];

const LABEL_GAP_PT = 4;

export interface MapSymbol {
  id: string;
  /** Where the symbol is on screen. */
  point: Point;
  /** The area that the symbol covers, relative to `point`. */
  frame: Rect;
  /** How far the symbol moves before labels are placed again. */
  drift: Point;
  labelSize: Size | null;
  /** An essential label with no free side takes the one that overlaps other symbols least. */
  isLabelEssential?: boolean;
}

export function getLabelFrame(symbolFrame: Rect, { width, height }: Size, side: LabelSide): Rect {
  const right = symbolFrame.x + symbolFrame.width;
  const centeredX = symbolFrame.x + (symbolFrame.width - width) / 2;
  const centeredY = symbolFrame.y + (symbolFrame.height - height) / 2;
  const aboveY = symbolFrame.y - LABEL_GAP_PT - height;
  const belowY = symbolFrame.y + symbolFrame.height + LABEL_GAP_PT;
  const origins: Record<LabelSide, Point> = {
    right: { x: right + LABEL_GAP_PT, y: centeredY },
    left: { x: symbolFrame.x - LABEL_GAP_PT - width, y: centeredY },
    above: { x: centeredX, y: aboveY },
    below: { x: centeredX, y: belowY },
    'above-left': { x: right - width, y: aboveY },
    'below-left': { x: right - width, y: belowY },
    'above-right': { x: symbolFrame.x, y: aboveY },
    'below-right': { x: symbolFrame.x, y: belowY },
  };
  return { ...origins[side], width, height };
}

export function isPointVisible(point: Point, area: Rect, obstacles: readonly Rect[]): boolean {
  return containsPoint(area, point) && !obstacles.some((rect) => containsPoint(rect, point));
}

function getSweptArea({ point, drift }: MapSymbol, frame: Rect): Rect {
  return sweepRect(translateRect(frame, point), drift);
}

/**
 * Gives each symbol, in order of priority, the first side on which its label stays inside `area` and clear of
 * `obstacles`, other symbols and earlier labels, for as long as everything drifts. A label with no such side is left out,
 * as is the label of a symbol that is off screen or under an obstacle.
 */
export function placeLabels(
  symbols: readonly MapSymbol[],
  area: Rect,
  obstacles: readonly Rect[] = [],
): Map<string, LabelSide> {
  const symbolAreas = symbols.map((symbol) => ({ id: symbol.id, rect: getSweptArea(symbol, symbol.frame) }));
  const reservedAreas = [...obstacles];
  const sideById = new Map<string, LabelSide>();

  for (const symbol of symbols) {
    const { id, point, frame, labelSize } = symbol;
    const center = { x: point.x + frame.x + frame.width / 2, y: point.y + frame.y + frame.height / 2 };
    if (!labelSize || !isPointVisible(center, area, obstacles)) continue;

    const candidates = SIDES.map((side) => ({
      side,
      labelArea: getSweptArea(symbol, getLabelFrame(frame, labelSize, side)),
    })).filter(
      ({ labelArea }) =>
        containsRect(area, labelArea) && !reservedAreas.some((rect) => intersectsRect(rect, labelArea)),
    );
    const otherAreas = symbolAreas.filter((other) => other.id !== id);
    const getOverlap = (labelArea: Rect): number =>
      sumBy(otherAreas, ({ rect }) => getOverlapArea(rect, labelArea));
    const placement = minBy(candidates, ({ labelArea }) => getOverlap(labelArea));
    if (!placement || (getOverlap(placement.labelArea) > 0 && !symbol.isLabelEssential)) continue;
    sideById.set(id, placement.side);
    reservedAreas.push(placement.labelArea);
  }
  return sideById;
}

/** Returns the areas that `symbols` and their placed labels cover while they drift. */
export function getOccupiedAreas(symbols: readonly MapSymbol[], sideById: Map<string, LabelSide>): Rect[] {
  return symbols.flatMap((symbol) => {
    const { id, frame, labelSize } = symbol;
    const side = sideById.get(id);
    const frames = side && labelSize ? [frame, getLabelFrame(frame, labelSize, side)] : [frame];
    return frames.map((rect) => getSweptArea(symbol, rect));
  });
}
