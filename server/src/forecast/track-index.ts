import Flatbush from 'flatbush';
import { type BoundingBox, type Coordinate, createRuler, toLonLat } from '../common/geometry.js';
import { getBoundingBox } from '../geography/boxes.js';
import { findPasses, type Pass } from '../wakes/passes.js';
import { MAX_PASS_DISTANCE_M } from '../wakes/wake-model.js';
import type { ForecastTrack } from './forecast-track.js';

const SECTION_SEGMENT_COUNT = 16;

interface TrackSection {
  track: ForecastTrack;
  firstIndex: number;
  lastIndex: number;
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

  /** Gives the same passes as `findPasses` on every whole track. */
  findPasses(spot: Coordinate): TrackPasses[] {
    const ruler = createRuler(spot.lat);
    const rangesByTrack = new Map<ForecastTrack, { firstIndex: number; lastIndex: number }>();
    for (const sectionIndex of this.boxIndex?.search(
      ...ruler.bufferPoint(toLonLat(spot), MAX_PASS_DISTANCE_M),
    ) ?? []) {
      const section = this.sections[sectionIndex];
      if (!section) continue;
      const range = rangesByTrack.get(section.track) ?? section;
      rangesByTrack.set(section.track, {
        firstIndex: Math.min(range.firstIndex, section.firstIndex),
        lastIndex: Math.max(range.lastIndex, section.lastIndex),
      });
    }
    return Array.from(rangesByTrack, ([track, { firstIndex, lastIndex }]) => ({
      track,
      passes: findPasses(track.points, spot, { firstIndex, lastIndex, ruler }),
    }));
  }
}

function getSections(track: ForecastTrack): TrackSection[] {
  const cachedSections = sectionsByTrack.get(track);
  if (cachedSections) return cachedSections;

  const sections: TrackSection[] = [];
  for (let firstIndex = 0; firstIndex < track.points.length - 1; firstIndex += SECTION_SEGMENT_COUNT) {
    const points = track.points.slice(firstIndex, firstIndex + SECTION_SEGMENT_COUNT + 1);
    const box = getBoundingBox(points.map(toLonLat));
    sections.push({ track, firstIndex, lastIndex: firstIndex + points.length - 1, box });
  }
  sectionsByTrack.set(track, sections);
  return sections;
}
