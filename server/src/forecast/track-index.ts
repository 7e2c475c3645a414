import { type BoundingBox, type Coordinate, createRuler, toLonLat } from '../common/geometry.js';
import { BoxIndex } from '../geography/box-index.js';
import { getBoundingBox } from '../geography/boxes.js';
import { MERGE_INTERVAL_MS, type Pass, PassFinder } from '../wakes/passes.js';
import { MAX_PASS_DISTANCE_M } from '../wakes/wake-model.js';
import type { ForecastTrack } from './forecast-track.js';

const SECTION_SEGMENT_COUNT = 24;

interface TrackSection {
  track: ForecastTrack;
  /** Shared by the sections of the track. */
  passFinder: PassFinder;
  firstIndex: number;
  lastIndex: number;
  /** The section has no effect on a pass before this time. */
  effectStartMs: number;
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
  private readonly boxIndex: BoxIndex;

  constructor(tracks: readonly ForecastTrack[]) {
    this.sections = tracks.flatMap(getSections);
    this.boxIndex = new BoxIndex(this.sections.map(({ box }) => box));
  }

  /**
   * Gives the same passes as a search of every whole track, leaving out the tracks that come near `spot` only
   * after `untilMs`. The passes of a passage that starts after `untilMs` can be incomplete.
   */
  findPasses(spot: Coordinate, untilMs = Infinity): TrackPasses[] {
    const ruler = createRuler(spot.lat);
    const reachBox = ruler.bufferPoint(toLonLat(spot), MAX_PASS_DISTANCE_M);
    const rangesByTrack = new Map<ForecastTrack, { first: TrackSection; last: TrackSection }>();
    for (const sectionIndex of this.boxIndex.findIndexes(reachBox)) {
      const section = this.sections[sectionIndex];
      if (!section || section.effectStartMs > untilMs) continue;
      const range = rangesByTrack.get(section.track);
      if (!range) rangesByTrack.set(section.track, { first: section, last: section });
      else if (section.firstIndex < range.first.firstIndex) range.first = section;
      else if (section.lastIndex > range.last.lastIndex) range.last = section;
    }

    const trackPasses: TrackPasses[] = [];
    for (const [track, { first, last }] of rangesByTrack) {
      if (first.startMs > untilMs) continue;
      const options = { firstIndex: first.firstIndex, lastIndex: last.lastIndex, ruler };
      trackPasses.push({ track, passes: first.passFinder.findPasses(spot, options) });
    }
    return trackPasses;
  }
}

function getSections(track: ForecastTrack): TrackSection[] {
  const cachedSections = sectionsByTrack.get(track);
  if (cachedSections) return cachedSections;

  const passFinder = new PassFinder(track.points);
  const sections: TrackSection[] = [];
  for (let firstIndex = 0; firstIndex < track.points.length - 1; firstIndex += SECTION_SEGMENT_COUNT) {
    const points = track.points.slice(firstIndex, firstIndex + SECTION_SEGMENT_COUNT + 1);
    const box = getBoundingBox(points.map(toLonLat));
    const startMs = points[0]?.timeMs ?? Infinity;
    const lastIndex = firstIndex + points.length - 1;
    const effectStartMs = getEffectStartMs(track, startMs);
    sections.push({ track, passFinder, firstIndex, lastIndex, effectStartMs, startMs, box });
  }
  sectionsByTrack.set(track, sections);
  return sections;
}

/** A pass can merge with one shortly before it, and it decides the ids of the other passes of that passage. */
function getEffectStartMs({ passages }: ForecastTrack, timeMs: number): number {
  // The first passage also contains the points before its start.
  return (
    passages.slice(1).findLast(({ startMs }) => startMs < timeMs - MERGE_INTERVAL_MS)?.startMs ?? -Infinity
  );
}
