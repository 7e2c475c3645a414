import { type Contact, getReachM, hasUncertainPosition } from './contacts';
import { addVectors, getVectorLength, subtractVectors, type Vector, ZERO_VECTOR } from './vectors';
import { findEntryTimeS, getDistanceToPolygonM } from './zone-entry';

/** `band` is in offsets from the boat. It is narrower than any zone, so an overlap always includes an edge. */
function isBandClearOf(band: Vector[], contact: Contact): boolean {
  const { vessel, position, marginM } = contact;
  const corners = band.map((corner) => subtractVectors(corner, position));
  const centerDistanceM = getDistanceToPolygonM(corners, ZERO_VECTOR);
  if (centerDistanceM <= (vessel.securityRadiusM ?? 0)) return false;
  if (centerDistanceM > getReachM(contact)) return true;
  return corners.every((corner, index) => {
    // An edge is tested as a track that takes 1 s.
    const edge = { position: corner, velocity: subtractVectors(corners.at(index - 1) ?? corner, corner) };
    return vessel.warningZones.every(({ polygon }) => findEntryTimeS(polygon, edge, marginM, 1) === null);
  });
}

/** Returns, as offsets from the boat, the bands of `source` that lie on its wake and clear of every ship. */
export function findOpenWaitBands(source: Contact, contacts: Contact[]): Vector[][] {
  const { wake } = source.vessel;
  if (!wake || hasUncertainPosition(source)) return [];
  const formedLengthM = Math.min(...wake.lineEnds.map(getVectorLength)) * source.wakeFormedFraction;
  return wake.waitBands
    .filter((band) => band.every((corner) => getVectorLength(corner) <= formedLengthM))
    .map((band) => band.map((corner) => addVectors(corner, source.position)))
    .filter((band) => contacts.every((contact) => isBandClearOf(band, contact)));
}
