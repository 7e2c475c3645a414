import type { Vessel, VesselType } from '@/vessels/vessel';
import { createDeck, createHullSide, type HullForm } from './hull';
import { PAINTS } from './paints';
import {
  createCargoBlocks,
  createFerryBlocks,
  createPassengerBlocks,
  createTankerBlocks,
  createWorkboatBlocks,
  type Block,
} from './superstructures';

interface ShipDesign {
  /** Used when the ship has not reported its length or beam. */
  typicalLengthM: number;
  typicalLengthToBeam: number;
  freeboardBeams: number;
  entranceBeams: number;
  paints: { waterline: string; side: string; deck: string };
  createBlocks(form: HullForm): Block[];
}

const DESIGNS: Record<VesselType, ShipDesign> = {
  cargo: {
    typicalLengthM: 250,
    typicalLengthToBeam: 7,
    freeboardBeams: 0.36,
    entranceBeams: 1.7,
    paints: { waterline: PAINTS.oxide, side: PAINTS.navy, deck: PAINTS.slate },
    createBlocks: createCargoBlocks,
  },
  tanker: {
    typicalLengthM: 220,
    typicalLengthToBeam: 6,
    freeboardBeams: 0.26,
    entranceBeams: 0.85,
    paints: { waterline: PAINTS.oxide, side: PAINTS.charcoal, deck: PAINTS.green },
    createBlocks: createTankerBlocks,
  },
  ferry: {
    typicalLengthM: 110,
    typicalLengthToBeam: 5,
    freeboardBeams: 0.15,
    entranceBeams: 0.9,
    paints: { waterline: PAINTS.green, side: PAINTS.white, deck: PAINTS.slate },
    createBlocks: createFerryBlocks,
  },
  passenger: {
    typicalLengthM: 260,
    typicalLengthToBeam: 8,
    freeboardBeams: 0.36,
    entranceBeams: 1.9,
    paints: { waterline: PAINTS.navy, side: PAINTS.white, deck: PAINTS.steel },
    createBlocks: createPassengerBlocks,
  },
  other: {
    typicalLengthM: 35,
    typicalLengthToBeam: 3.6,
    freeboardBeams: 0.24,
    entranceBeams: 1.2,
    paints: { waterline: PAINTS.oxide, side: PAINTS.navy, deck: PAINTS.slate },
    createBlocks: createWorkboatBlocks,
  },
};

const WATERLINE_BAND_LEVEL = 0.26;

export interface Surface {
  /** Three coordinates a vertex, three vertices a triangle. */
  vertices: Float32Array;
  color: string;
}

export interface ShipModel {
  lengthM: number;
  beamM: number;
  surfaces: Surface[];
  blocks: Block[];
}

export type ShipShape = Pick<Vessel, 'type' | 'lengthM' | 'beamM'>;

/** Builds a ship of the given type in meters, with its reported length and beam. */
export function createShipModel(shape: ShipShape): ShipModel {
  const design = DESIGNS[shape.type];
  const lengthM =
    shape.lengthM ?? (shape.beamM ? shape.beamM * design.typicalLengthToBeam : design.typicalLengthM);
  const beamM = shape.beamM ?? lengthM / design.typicalLengthToBeam;
  const form: HullForm = {
    lengthM,
    beamM,
    freeboardM: beamM * design.freeboardBeams,
    entranceBeams: design.entranceBeams,
    isDoubleEnded: shape.type === 'ferry',
  };
  return {
    lengthM,
    beamM,
    surfaces: [
      { vertices: createHullSide(form, 0, WATERLINE_BAND_LEVEL), color: design.paints.waterline },
      { vertices: createHullSide(form, WATERLINE_BAND_LEVEL, 1), color: design.paints.side },
      { vertices: createDeck(form), color: design.paints.deck },
    ],
    blocks: design.createBlocks(form),
  };
}
