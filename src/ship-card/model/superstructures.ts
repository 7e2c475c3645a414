import { range } from 'es-toolkit';
import { getHalfBreadthM, type HullForm, type Vector3 } from './hull';
import { CONTAINER_PAINTS, PAINTS } from './paints';

export interface Block {
  center: Vector3;
  size: Vector3;
  color: string;
}

/** A block in proportion to its hull: stations along it, and beams above the deck and across it. */
interface BlockLayout {
  stations: [from: number, to: number];
  heights: [from: number, to: number];
  width: number;
  offset?: number;
}

function createBlock(
  form: HullForm,
  { stations, heights, width, offset = 0 }: BlockLayout,
  color: string,
): Block {
  const { lengthM, beamM, freeboardM } = form;
  return {
    center: [
      ((stations[0] + stations[1]) / 2 - 0.5) * lengthM,
      freeboardM + ((heights[0] + heights[1]) / 2) * beamM,
      offset * beamM,
    ],
    size: [(stations[1] - stations[0]) * lengthM, (heights[1] - heights[0]) * beamM, width * beamM],
    color,
  };
}

/** A white deckhouse with a band of windows. */
function createDeckhouse(form: HullForm, layout: BlockLayout): Block[] {
  const { stations, heights, width } = layout;
  const [bottom, top] = heights;
  const windows: BlockLayout = {
    stations: [stations[0] - 0.001, stations[1] + 0.001],
    heights: [bottom + (top - bottom) * 0.42, bottom + (top - bottom) * 0.74],
    width: width + 0.008,
  };
  return [createBlock(form, layout, PAINTS.white), createBlock(form, windows, PAINTS.glass)];
}

function createFunnel(form: HullForm, layout: BlockLayout, color: string): Block[] {
  const top = layout.heights[1];
  return [
    createBlock(form, layout, color),
    createBlock(form, { ...layout, heights: [top, top + 0.05] }, PAINTS.glass),
  ];
}

function createMast(form: HullForm, station: number, heights: BlockLayout['heights']): Block {
  const width = 0.03;
  const stations: BlockLayout['stations'] = [station, station + (width * form.beamM) / form.lengthM];
  return createBlock(form, { stations, heights, width }, PAINTS.white);
}

/** Returns the width, in beams, that fits on deck between `stations`. */
function getDeckWidth(form: HullForm, stations: BlockLayout['stations']): number {
  return (2 * Math.min(...stations.map((station) => getHalfBreadthM(form, station)))) / form.beamM;
}

const BAY_COUNT = 14;
const DECKHOUSE_BAY_INDEX = 3;
const STACKS_PER_BAY = 3;
const TIER_HEIGHT = 0.13;

function createContainerBay(form: HullForm, bayIndex: number): Block[] {
  const from = 0.025 + (bayIndex * 0.88) / BAY_COUNT;
  const stations: BlockLayout['stations'] = [from, from + 0.82 / BAY_COUNT];
  const stackWidth = (0.96 * getDeckWidth(form, stations)) / STACKS_PER_BAY;
  // Stacks step down toward the bow, as they must for the view from the bridge.
  const maxTierCount = Math.min(4, BAY_COUNT - bayIndex + 1);

  return range(STACKS_PER_BAY).flatMap((stackIndex) => {
    const tierCount = maxTierCount - ((bayIndex * 2 + stackIndex) % 5 === 0 ? 1 : 0);
    return range(tierCount).map((tierIndex) => {
      const paintIndex =
        (bayIndex * bayIndex + bayIndex * 4 + stackIndex * 2 + tierIndex * 5) % CONTAINER_PAINTS.length;
      const layout: BlockLayout = {
        stations,
        heights: [tierIndex * TIER_HEIGHT, (tierIndex + 0.95) * TIER_HEIGHT],
        width: stackWidth * 0.96,
        offset: (stackIndex - (STACKS_PER_BAY - 1) / 2) * stackWidth,
      };
      return createBlock(form, layout, CONTAINER_PAINTS[paintIndex] ?? PAINTS.steel);
    });
  });
}

export function createCargoBlocks(form: HullForm): Block[] {
  return [
    ...range(BAY_COUNT)
      .filter((bayIndex) => bayIndex !== DECKHOUSE_BAY_INDEX)
      .flatMap((bayIndex) => createContainerBay(form, bayIndex)),
    createBlock(form, { stations: [0.22, 0.265], heights: [0, 0.72], width: 0.84 }, PAINTS.white),
    ...createDeckhouse(form, { stations: [0.225, 0.268], heights: [0.72, 0.86], width: 1 }),
    createMast(form, 0.24, [0.86, 1.08]),
    createMast(form, 0.955, [0, 0.42]),
  ];
}

export function createTankerBlocks(form: HullForm): Block[] {
  const crossPipes = range(9).map((index) => {
    const from = 0.26 + index * 0.07;
    return createBlock(
      form,
      { stations: [from, from + 0.005], heights: [0, 0.03], width: 0.78 },
      PAINTS.steel,
    );
  });
  return [
    ...crossPipes,
    createBlock(form, { stations: [0.19, 0.9], heights: [0, 0.06], width: 0.1 }, PAINTS.steel),
    createBlock(form, { stations: [0.525, 0.555], heights: [0, 0.08], width: 0.92 }, PAINTS.ochre),
    ...createDeckhouse(form, { stations: [0.05, 0.19], heights: [0, 0.14], width: 0.8 }),
    ...createDeckhouse(form, { stations: [0.115, 0.185], heights: [0.14, 0.28], width: 0.62 }),
    ...createDeckhouse(form, { stations: [0.115, 0.185], heights: [0.28, 0.42], width: 0.62 }),
    ...createDeckhouse(form, { stations: [0.14, 0.185], heights: [0.42, 0.54], width: 1 }),
    ...createFunnel(form, { stations: [0.06, 0.095], heights: [0.14, 0.54], width: 0.2 }, PAINTS.ochre),
    createMast(form, 0.155, [0.54, 0.76]),
    createMast(form, 0.57, [0, 0.3]),
    createMast(form, 0.955, [0, 0.36]),
  ];
}

export function createFerryBlocks(form: HullForm): Block[] {
  const cabinStations: BlockLayout['stations'] = [0.14, 0.86];
  const width = getDeckWidth(form, cabinStations);
  return [
    ...createDeckhouse(form, { stations: cabinStations, heights: [0, 0.2], width }),
    createBlock(form, { stations: [0.125, 0.875], heights: [0.2, 0.225], width: width + 0.02 }, PAINTS.green),
    ...createDeckhouse(form, { stations: [0.17, 0.83], heights: [0.225, 0.37], width: width * 0.94 }),
    ...createDeckhouse(form, { stations: [0.2, 0.26], heights: [0.37, 0.5], width: width * 0.6 }),
    ...createDeckhouse(form, { stations: [0.74, 0.8], heights: [0.37, 0.5], width: width * 0.6 }),
    ...createFunnel(form, { stations: [0.46, 0.54], heights: [0.37, 0.6], width: 0.2 }, PAINTS.green),
    createMast(form, 0.225, [0.5, 0.72]),
    createMast(form, 0.77, [0.5, 0.72]),
  ];
}

const CABIN_DECK_COUNT = 5;
const CABIN_DECK_HEIGHT = 0.13;

export function createPassengerBlocks(form: HullForm): Block[] {
  const top = CABIN_DECK_COUNT * CABIN_DECK_HEIGHT;
  const cabinDecks = range(CABIN_DECK_COUNT).flatMap((index) => {
    const stations: BlockLayout['stations'] = [0.04 + index * 0.014, 0.84 - index * 0.018];
    const heights: BlockLayout['heights'] = [index * CABIN_DECK_HEIGHT, (index + 1) * CABIN_DECK_HEIGHT];
    return createDeckhouse(form, { stations, heights, width: 0.96 * getDeckWidth(form, stations) });
  });
  const lifeboats = range(7).map((index) => {
    const from = 0.22 + index * 0.065;
    return createBlock(
      form,
      { stations: [from, from + 0.04], heights: [0.04, 0.11], width: 1 },
      PAINTS.ochre,
    );
  });
  return [
    ...cabinDecks,
    ...lifeboats,
    createBlock(form, { stations: [0.42, 0.54], heights: [top, top + 0.012], width: 0.36 }, PAINTS.blue),
    ...createDeckhouse(form, { stations: [0.62, 0.73], heights: [top, top + 0.11], width: 0.62 }),
    ...createFunnel(form, { stations: [0.22, 0.29], heights: [top, top + 0.3], width: 0.3 }, PAINTS.navy),
    createMast(form, 0.67, [top, top + 0.36]),
  ];
}

export function createWorkboatBlocks(form: HullForm): Block[] {
  const stations: BlockLayout['stations'] = [0.42, 0.74];
  const width = 0.78 * getDeckWidth(form, stations);
  return [
    ...createDeckhouse(form, { stations, heights: [0, 0.26], width }),
    ...createDeckhouse(form, { stations: [0.57, 0.72], heights: [0.26, 0.52], width: width * 0.8 }),
    ...createFunnel(form, { stations: [0.45, 0.51], heights: [0.26, 0.52], width: 0.24 }, PAINTS.ochre),
    createBlock(form, { stations: [0.26, 0.34], heights: [0, 0.13], width: 0.36 }, PAINTS.steel),
    createMast(form, 0.62, [0.52, 0.9]),
  ];
}
