import { SECOND_MS } from '../common/units.js';
import type { TrackPoint } from '../wakes/track.js';

const FIELD_BYTES = Float32Array.BYTES_PER_ELEMENT;
/** Seconds since the first point, latitude, longitude and speed. Single precision resolves under a meter. */
export const POINT_BYTES = 4 * FIELD_BYTES;

/** A track in an eighth of the memory that point objects take. Its bytes are also the stored form. */
export class PackedTrack {
  readonly length: number;
  private readonly view: DataView;

  constructor(
    readonly startMs: number,
    readonly bytes: Uint8Array,
  ) {
    this.length = bytes.length / POINT_BYTES;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  static fromPoints(points: readonly TrackPoint[]): PackedTrack {
    const startMs = points[0]?.timeMs ?? 0;
    const view = new DataView(new ArrayBuffer(points.length * POINT_BYTES));
    points
      .flatMap(({ timeMs, lat, lon, speedKn }) => [(timeMs - startMs) / SECOND_MS, lat, lon, speedKn])
      .forEach((value, fieldIndex) => view.setFloat32(fieldIndex * FIELD_BYTES, value, true));
    return new PackedTrack(startMs, new Uint8Array(view.buffer));
  }

  getPoint(index: number): TrackPoint {
    const offset = index * POINT_BYTES;
    return {
      timeMs: this.startMs + this.view.getFloat32(offset, true) * SECOND_MS,
      lat: this.view.getFloat32(offset + FIELD_BYTES, true),
      lon: this.view.getFloat32(offset + 2 * FIELD_BYTES, true),
      speedKn: this.view.getFloat32(offset + 3 * FIELD_BYTES, true),
    };
  }
}
