import type { Point, Rect, Size } from '@/services/map';
import { containsRect, intersectsRect, sweepRect, translateRect } from './rects';

export type LabelSide = 'right' | 'left' | 'above' | 'below';

const SIDES: readonly LabelSide[] = ['right', 'left', 'above', 'below'];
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
}

export function getLabelFrame(symbolFrame: Rect, { width, height }: Size, side: LabelSide): Rect {
  const centeredX = symbolFrame.x + (symbolFrame.width - width) / 2;
  const centeredY = symbolFrame.y + (symbolFrame.height - height) / 2;
  switch (side) {
    case 'right':
      return { x: symbolFrame.x + symbolFrame.width + LABEL_GAP_PT, y: centeredY, width, height };
    case 'left':
      return { x: symbolFrame.x - LABEL_GAP_PT - width, y: centeredY, width, height };
    case 'above':
      return { x: centeredX, y: symbolFrame.y - LABEL_GAP_PT - height, width, height };
    case 'below':
      return { x: centeredX, y: symbolFrame.y + symbolFrame.height + LABEL_GAP_PT, width, height };
  }
}

function getSweptArea({ point, drift }: MapSymbol, frame: Rect): Rect {
  return sweepRect(translateRect(frame, point), drift);
}

/**
 * Gives each symbol, in order of priority, the first side on which its label stays inside `area` and clear of
 * `obstacles`, other symbols and earlier labels, for as long as everything drifts. A label with no such side is left out.
 */
export function placeLabels(
  symbols: readonly MapSymbol[],
  area: Rect,
  obstacles: readonly Rect[] = [],
): Map<string, LabelSide> {
  const occupiedAreas = [
    ...obstacles.map((rect) => ({ ownerId: null, rect })),
    ...symbols.map((symbol) => ({ ownerId: symbol.id, rect: getSweptArea(symbol, symbol.frame) })),
  ];
  const sideById = new Map<string, LabelSide>();

  for (const symbol of symbols) {
    if (!symbol.labelSize) continue;
    for (const side of SIDES) {
      const frame = getLabelFrame(symbol.frame, symbol.labelSize, side);
      const labelArea = getSweptArea(symbol, frame);
      const isFree =
        containsRect(area, labelArea) &&
        !occupiedAreas.some(({ ownerId, rect }) => ownerId !== symbol.id && intersectsRect(rect, labelArea));
      if (isFree) {
        sideById.set(symbol.id, side);
        occupiedAreas.push({ ownerId: symbol.id, rect: labelArea });
        break;
      }
    }
  }
  return sideById;
}
