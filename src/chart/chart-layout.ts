import { orderBy, uniqBy } from 'es-toolkit';
import { getOccupiedAreas, type LabelSide, type MapSymbol, placeLabels } from '@/map/label-placement';
import { getLabelSize, type LabelText } from '@/map/label-text';
import { getMetersPerPoint, projectCoordinate, toWorldPoint, type Viewport } from '@/map/projection';
import { containsRect, getScreenRect, padRect } from '@/map/rects';
import type { Point, Rect } from '@/services/map';
import { SECOND_MS } from '@/time/durations';
import { getVesselCoordinate, hasWake, isMoving, type Vessel } from '@/vessels/vessel';
import { getHullFrame } from '@/vessels/vessel-symbol';
import { type ChartPin, getPinFrame } from './chart-pin';

/** A ship just off screen can still trail its wake onto it. */
const VIEW_MARGIN_PT = 100;
/** Native maps slow down with more markers, and at that density hulls only cover each other. */
export const MAX_DRAWN_VESSEL_COUNT = 200;
/** Of the stopped ships in a cell of this size, as in a marina seen from afar, only the longest is drawn. */
const STOPPED_VESSEL_CELL_PT = 10;
/** Longer than the time to the next poll, which places labels again. */
const LABEL_HORIZON_MS = 15 * SECOND_MS;
/** Keeps labels out of the shadows of cards and buttons. */
const OBSTACLE_CLEARANCE_PT = 6;

export interface PlacedLabel {
  text: LabelText;
  side: LabelSide;
}

export interface ChartLayout {
  vessels: { vessel: Vessel; label: PlacedLabel | null }[];
  pins: { pin: ChartPin; label: PlacedLabel | null }[];
  /** The screen areas of obstacles, symbols and labels. */
  occupiedAreas: Rect[];
}

export interface ChartLayoutInput {
  viewport: Viewport;
  timeMs: number;
  vessels: readonly Vessel[];
  pins: readonly ChartPin[];
  /** These ships are drawn and labeled before any other, even among the hulls of a crowded dock. */
  featuredMmsis: readonly (number | null)[];
  /** The cards and buttons over the chart. */
  obstacles: readonly Rect[];
  getVesselLabel: (vessel: Vessel) => LabelText | null;
}

interface LabeledSymbol extends MapSymbol {
  text: LabelText | null;
}

/** Returns the ships within `marginPt` of the screen, those that matter most to a rider first. */
export function findVesselsInView(
  {
    viewport,
    timeMs,
    vessels,
    featuredMmsis,
  }: Pick<ChartLayoutInput, 'viewport' | 'timeMs' | 'vessels' | 'featuredMmsis'>,
  marginPt = 0,
): Vessel[] {
  const area = padRect(getScreenRect(viewport), marginPt);
  const vesselsInView = vessels.filter((vessel) =>
    containsRect(area, {
      ...projectCoordinate(viewport, getVesselCoordinate(vessel, timeMs)),
      width: 0,
      height: 0,
    }),
  );
  return orderBy(
    vesselsInView,
    [({ mmsi }) => featuredMmsis.includes(mmsi), hasWake, isMoving, ({ lengthM }) => lengthM ?? 0],
    ['desc'],
  );
}

export function padObstacles(obstacles: readonly Rect[]): Rect[] {
  return obstacles.map((rect) => padRect(rect, OBSTACLE_CLEARANCE_PT));
}

function selectDrawnVessels(input: ChartLayoutInput): Vessel[] {
  return uniqBy(findVesselsInView(input, VIEW_MARGIN_PT), (vessel) => {
    if (isMoving(vessel) || input.featuredMmsis.includes(vessel.mmsi)) return vessel.mmsi;
    // Cells are fixed to the world, so that a pan does not change which ship is drawn.
    const { x, y } = toWorldPoint(vessel, input.viewport.zoom);
    return `${Math.round(x / STOPPED_VESSEL_CELL_PT)},${Math.round(y / STOPPED_VESSEL_CELL_PT)}`;
  }).slice(0, MAX_DRAWN_VESSEL_COUNT);
}

function createSymbol(
  id: string,
  point: Point,
  laterPoint: Point,
  frame: Rect,
  text: LabelText | null,
): LabeledSymbol {
  const drift = { x: laterPoint.x - point.x, y: laterPoint.y - point.y };
  return { id, point, drift, frame, text, labelSize: text && getLabelSize(text) };
}

function createVesselSymbol(
  vessel: Vessel,
  { viewport, timeMs, featuredMmsis, getVesselLabel }: ChartLayoutInput,
): LabeledSymbol {
  const symbol = createSymbol(
    `vessel/${vessel.mmsi}`,
    projectCoordinate(viewport, getVesselCoordinate(vessel, timeMs)),
    projectCoordinate(viewport, getVesselCoordinate(vessel, timeMs + LABEL_HORIZON_MS)),
    getHullFrame(vessel, getMetersPerPoint(viewport)),
    getVesselLabel(vessel),
  );
  return { ...symbol, isLabelEssential: featuredMmsis.includes(vessel.mmsi) };
}

function createPinSymbol(pin: ChartPin, viewport: Viewport): LabeledSymbol {
  const point = projectCoordinate(viewport, pin);
  const text: LabelText = { title: pin.name, color: pin.badge === undefined ? 'labelSecondary' : 'label' };
  return createSymbol(`pin/${pin.id}`, point, point, getPinFrame(pin), pin.name ? text : null);
}

/** Chooses the ships to draw and places every label that has room. Pins keep their names before ships do. */
export function layOutChart(input: ChartLayoutInput): ChartLayout {
  const vessels = selectDrawnVessels(input).map((vessel) => ({
    vessel,
    symbol: createVesselSymbol(vessel, input),
  }));
  const pins = orderBy(input.pins, [({ badge }) => badge !== undefined], ['desc']).map((pin) => ({
    pin,
    symbol: createPinSymbol(pin, input.viewport),
  }));
  const symbols = [...pins, ...vessels].map(({ symbol }) => symbol);
  const obstacles = padObstacles(input.obstacles);
  const sideById = placeLabels(symbols, getScreenRect(input.viewport), obstacles);

  function getPlacedLabel({ id, text }: LabeledSymbol): PlacedLabel | null {
    const side = sideById.get(id);
    return text && side ? { text, side } : null;
  }

  return {
    // A fixed order keeps the native map from removing and adding markers when priorities change.
    vessels: orderBy(vessels, [({ vessel }) => vessel.mmsi], ['asc']).map(({ vessel, symbol }) => ({
      vessel,
      label: getPlacedLabel(symbol),
    })),
    pins: pins.map(({ pin, symbol }) => ({ pin, label: getPlacedLabel(symbol) })),
    occupiedAreas: [...obstacles, ...getOccupiedAreas(symbols, sideById)],
  };
}
