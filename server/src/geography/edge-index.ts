import Flatbush from 'flatbush';
import type { BoundingBox, LonLat } from '../common/geometry.js';

export type Edge = [start: LonLat, end: LonLat];

/** Returns whether `edge` crosses the ray that runs due west from the point. A shared vertex counts once. */
export function crossesWestwardRay(
  [[startLon, startLat], [endLon, endLat]]: Edge,
  [lon, lat]: LonLat,
): boolean {
  if (startLat > lat === endLat > lat) return false;
  return startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon) < lon;
}

/** Returns the edges of a ring, whose last point need not repeat its first. */
export function getRingEdges(ring: LonLat[]): Edge[] {
  return ring.map((point, index) => [point, ring[(index + 1) % ring.length] ?? point]);
}

/** Returns the fraction of `path` at which `edge` crosses it, or null. A shared vertex counts once. */
function findCrossingFraction([from, to]: Edge, [start, end]: Edge): number | null {
  const pathLon = to[0] - from[0];
  const pathLat = to[1] - from[1];
  const startSide = pathLon * (start[1] - from[1]) - pathLat * (start[0] - from[0]);
  const endSide = pathLon * (end[1] - from[1]) - pathLat * (end[0] - from[0]);
  if (startSide > 0 === endSide > 0) return null;

  const crossProduct =
    (start[0] - from[0]) * (end[1] - start[1]) - (start[1] - from[1]) * (end[0] - start[0]);
  const fraction = crossProduct / (endSide - startSide);
  return fraction >= 0 && fraction <= 1 ? fraction : null;
}

/** A long diagonal path is searched in pieces, because its own bounding box contains most of a coastline. */
const SEARCH_PIECE_DEG = 0.05;

/** A spatial index of the edges of closed rings. The interior follows the even-odd rule, so holes need no marker. */
export class EdgeIndex {
  private readonly edges: Edge[];
  private readonly index: Flatbush;

  constructor(rings: LonLat[][]) {
    this.edges = rings.flatMap(getRingEdges);
    this.index = new Flatbush(this.edges.length);
    for (const edge of this.edges) this.index.add(...getEdgeBox(edge));
    this.index.finish();
  }

  containsPoint(point: LonLat): boolean {
    const [lon, lat] = point;
    const crossings = this.findEdges([-180, lat, lon, lat]).filter((edge) => crossesWestwardRay(edge, point));
    return crossings.length % 2 === 1;
  }

  /** Returns the fractions of the path from `from` to `to` at which it crosses a ring, in ascending order. */
  findCrossingFractions(from: LonLat, to: LonLat): number[] {
    const lonSpan = to[0] - from[0];
    const latSpan = to[1] - from[1];
    const pieceCount = Math.ceil(Math.hypot(lonSpan, latSpan) / SEARCH_PIECE_DEG);
    const getPieceStart = (pieceIndex: number): LonLat => [
      from[0] + (lonSpan * pieceIndex) / pieceCount,
      from[1] + (latSpan * pieceIndex) / pieceCount,
    ];

    const fractionsByEdge = new Map<Edge, number>();
    for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex++) {
      for (const edge of this.findEdges(
        getEdgeBox([getPieceStart(pieceIndex), getPieceStart(pieceIndex + 1)]),
      )) {
        const fraction = findCrossingFraction([from, to], edge);
        if (fraction !== null) fractionsByEdge.set(edge, fraction);
      }
    }
    return [...fractionsByEdge.values()].sort((a, b) => a - b);
  }

  /** Returns the edges whose bounding boxes overlap `box`. */
  findEdges(box: BoundingBox): Edge[] {
    return this.index
      .search(...box)
      .map((edgeIndex) => this.edges[edgeIndex])
      .filter((edge) => edge !== undefined);
  }
}

function getEdgeBox([[startLon, startLat], [endLon, endLat]]: Edge): BoundingBox {
  return [
    Math.min(startLon, endLon),
    Math.min(startLat, endLat),
    Math.max(startLon, endLon),
    Math.max(startLat, endLat),
  ];
}
