import Flatbush from 'flatbush';
import { type BoundingBox, type Coordinate, createRuler, toLonLat } from '../common/geometry.js';
import { getBoundingBox } from '../geography/boxes.js';
import { findPasses, type Pass } from '../wakes/passes.js';
import { MAX_PASS_DISTANCE_M } from '../wakes/wake-model.js';
import type { ForecastTrack } from './forecast-track.js';

const SECTION_SEGMENT_COUNT = 12;

interface TrackSection {
  track: ForecastTrack;
  firstIndex: number;
  lastIndex: number;
  startMs: number;
  box: BoundingBox;
}

export interface TrackPasses {
  track: ForecastTrack;
  passes: Pass[];
}

/** Most tracks outlive many indexes, so their sections are computed once. */
const sectionsByTrack = new WeakMap<ForecastTrack, TrackSection[]>();

/** Finds the passes of a spot by searching only the parts of each track that come within reach of it. */
export class TrackIndex {
  private readonly sections: TrackSection[];
  private readonly boxIndex: Flatbush | null = null;

  constructor(tracks: readonly ForecastTrack[]) {
    this.sections = tracks.flatMap(getSections);
    // Flatbush rejects an empty index.
    if (this.sections.length === 0) return;
    this.boxIndex = new Flatbush(this.sections.length);
    for (const { box } of this.sections) this.boxIndex.add(...box);
    this.boxIndex.finish();
  }

  /**
   * Gives the same passes as `findPasses` on every whole track, leaving out the tracks that come near `spot` only
   * after `untilMs`.
   */
  findPasses(spot: Coordinate, untilMs = Infinity): TrackPasses[] {
    const ruler = createRuler(spot.lat);
    const reachBox = ruler.bufferPoint(toLonLat(spot), MAX_PASS_DISTANCE_M);
    const rangesByTrack = new Map<ForecastTrack, { first: TrackSection; last: TrackSection }>();
    for (const sectionIndex of this.boxIndex?.search(...reachBox) ?? []) {
      const section = this.sections[sectionIndex];
      if (!section) continue;
      const range = rangesByTrack.get(section.track);
      if (!range) rangesByTrack.set(section.track, { first: section, last: section });
      else if (section.firstIndex < range.first.firstIndex) range.first = section;
      else if (section.lastIndex > range.last.lastIndex) range.last = section;
    }

    const trackPasses: TrackPasses[] = [];
    for (const [track, { first, last }] of rangesByTrack) {
      if (first.startMs > untilMs) continue;
      const options = { firstIndex: first.firstIndex, lastIndex: last.lastIndex, ruler };
      trackPasses.push({ track, passes: findPasses(track.points, spot, options) });
    }
    return trackPasses;
  }
}

function getSections(track: ForecastTrack): TrackSection[] {
  const cachedSections = sectionsByTrack.get(track);
  if (cachedSections) return cachedSections;

  const sections: TrackSection[] = [];
  for (let firstIndex = 0; firstIndex < track.points.length - 1; firstIndex += SECTION_SEGMENT_COUNT) {
    const points = track.points.slice(firstIndex, firstIndex + SECTION_SEGMENT_COUNT + 1);
    const box = getBoundingBox(points.map(toLonLat));
    const startMs = points[0]?.timeMs ?? Infinity;
    sections.push({ track, firstIndex, lastIndex: firstIndex + points.length - 1, startMs, box });
  }
  sectionsByTrack.set(track, sections);
  return sections;
}
