/** Meters from midships at the waterline: x toward the bow, y up, z to starboard. */
export type Vector3 = [x: number, y: number, z: number];

export interface HullForm {
  lengthM: number;
  beamM: number;
  freeboardM: number;
  /** Length of the tapering bow, in beams. A tanker is blunt and a cruise ship is fine. */
  entranceBeams: number;
  /** A car ferry has a bow at each end. */
  isDoubleEnded: boolean;
}

const STATION_COUNT = 48;
const MAX_ENTRANCE_RATIO = 0.42;
const STERN_RUN_RATIO = 0.14;
const TRANSOM_BREADTH_RATIO = 0.78;
/** How far the bow and stern overhang the waterline, in freeboards. */
const BOW_RAKE = 0.8;
const STERN_RAKE = 0.35;
/** How much higher the deck is at the stem, in freeboards. */
const BOW_SHEER = 0.28;

/** Returns 0 along the parallel body, rising to 1 at a stem. `station` runs from 0 at the stern to 1 at the bow. */
function getBowProgress(form: HullForm, station: number): number {
  const entranceRatio = Math.min(MAX_ENTRANCE_RATIO, (form.entranceBeams * form.beamM) / form.lengthM);
  const distanceToStem = form.isDoubleEnded ? Math.min(station, 1 - station) : 1 - station;
  return Math.max(0, 1 - distanceToStem / entranceRatio);
}

/** `level` runs from 0 at the waterline to 1 at the deck, where the bow is fuller. */
export function getHalfBreadthM(form: HullForm, station: number, level = 1): number {
  const sternProgress = form.isDoubleEnded ? 0 : Math.max(0, 1 - station / STERN_RUN_RATIO);
  const sternFactor = 1 - (1 - TRANSOM_BREADTH_RATIO) * (2 - level) * sternProgress ** 2;
  const bowFactor = 1 - getBowProgress(form, station) ** (1.6 + level);
  return (form.beamM / 2) * sternFactor * bowFactor;
}

/** Returns the starboard edge of the hull at `level`, from stern to bow. */
function getStarboardEdge(form: HullForm, level: number): Vector3[] {
  const overhangM = (1 - level) * Math.min(form.freeboardM, form.lengthM / 10);
  const sternX = -form.lengthM / 2 + overhangM * (form.isDoubleEnded ? BOW_RAKE : STERN_RAKE);
  const bowX = form.lengthM / 2 - overhangM * BOW_RAKE;
  return Array.from({ length: STATION_COUNT + 1 }, (_, index) => {
    const station = index / STATION_COUNT;
    const deckHeightM = form.freeboardM * (1 + BOW_SHEER * getBowProgress(form, station) ** 2);
    return [sternX + station * (bowX - sternX), level * deckHeightM, getHalfBreadthM(form, station, level)];
  });
}

function mirrorToPort([x, y, z]: Vector3): Vector3 {
  return [x, y, -z];
}

/** Returns triangles, counter-clockwise from outside, that join two rows of equal length. */
function joinRows(lowerRow: readonly Vector3[], upperRow: readonly Vector3[]): number[] {
  return lowerRow.flatMap((lower, index) => {
    const [upper, nextLower, nextUpper] = [upperRow[index], lowerRow[index + 1], upperRow[index + 1]];
    return upper && nextLower && nextUpper
      ? [lower, nextLower, nextUpper, lower, nextUpper, upper].flat()
      : [];
  });
}

function getClosedOutline(form: HullForm, level: number): Vector3[] {
  const starboardEdge = getStarboardEdge(form, level);
  return [...starboardEdge, ...starboardEdge.map(mirrorToPort).reverse(), ...starboardEdge.slice(0, 1)];
}

/** Returns the triangle vertices of the hull's side between two levels, all the way round. */
export function createHullSide(form: HullForm, fromLevel: number, toLevel: number): Float32Array {
  return new Float32Array(joinRows(getClosedOutline(form, fromLevel), getClosedOutline(form, toLevel)));
}

export function createDeck(form: HullForm): Float32Array {
  const starboardEdge = getStarboardEdge(form, 1);
  return new Float32Array(joinRows(starboardEdge, starboardEdge.map(mirrorToPort)));
}
