import { chunk } from 'es-toolkit';
import { type BoundingBox, toLonLat } from '../common/geometry.js';
import { getBoundingBox, hasBoxOverlap, isInBox } from '../geography/boxes.js';
import { PackedTrack } from '../route-prediction/packed-track.js';
import type { TrackPoint } from '../wakes/track.js';

/** Half an hour under way. */
const SEGMENT_POINT_COUNT = 60;

interface Segment {
  box: BoundingBox;
  endMs: number;
  track: PackedTrack;
}

/** A growing track, packed in segments with bounding boxes, so that a search unpacks only the nearby ones. */
export class SegmentedTrack {
  private segments: Segment[] = [];
  /** The newest points, which do not fill a segment yet. */
  private tailPoints: TrackPoint[] = [];

  /** `points` are in time order, and later than those already added. */
  appendPoints(points: TrackPoint[]): void {
    const groups = chunk([...this.tailPoints, ...points], SEGMENT_POINT_COUNT);
    this.tailPoints = groups.pop() ?? [];
    this.segments.push(...groups.map(createSegment));
  }

  /** Deletes the segments that end before `timeMs`. */
  deleteSegmentsBefore(timeMs: number): void {
    this.segments = this.segments.filter(({ endMs }) => endMs >= timeMs);
  }

  /** Returns the points that lie in `box`, in time order. */
  findPointsInBox(box: BoundingBox): TrackPoint[] {
    const points: TrackPoint[] = [];
    for (const { box: segmentBox, track } of this.segments) {
      if (!hasBoxOverlap(segmentBox, box)) continue;
      for (let index = 0; index < track.length; index++) points.push(track.getPoint(index));
    }
    return points.concat(this.tailPoints).filter((point) => isInBox(point, box));
  }
}

function createSegment(points: TrackPoint[]): Segment {
  return {
    box: getBoundingBox(points.map(toLonLat)),
    endMs: points.at(-1)?.timeMs ?? 0,
    track: PackedTrack.fromPoints(points),
  };
}
