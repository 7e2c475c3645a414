import { Injectable } from '@nestjs/common';
import { maxBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import type { BoundingBox, Coordinate } from '../common/geometry.js';
import { isInBox } from '../geography/boxes.js';
import { findCoverageRegion, findCoverageRegionsInBox } from '../geography/coverage.js';
import type { Vessel } from '../vessels/vessel.js';
import { getCell, getCellCenter } from './cells.js';
import type { FeedState } from './reception.js';
import { ReceptionMap } from './reception-map.js';
import { ReceptionRepository, type SourceRow } from './reception-repository.js';

const OUTSIDE_COVERAGE: FeedState = { feedStatus: 'uncovered', asOfMs: null, isNeverHeard: false };
const NEVER_HEARD: FeedState = { ...OUTSIDE_COVERAGE, isNeverHeard: true };

/** What each source hears, in memory on every server and refreshed with the vessels. */
@Injectable()
export class ReceptionStore {
  readonly map = new ReceptionMap();
  private sources: SourceRow[] = [];
  private revision = 0;

  constructor(
    private readonly repository: ReceptionRepository,
    private readonly clock: Clock,
  ) {}

  getFeedStatus(coordinate: Coordinate): FeedState {
    return findCoverageRegion(coordinate) ? this.getCellFeedStatus(getCell(coordinate)) : OUTSIDE_COVERAGE;
  }

  /** Reports the center of `box` if a source has heard it, or else the water in `box` that was heard last. */
  getBoxFeedStatus(box: BoundingBox): FeedState {
    const [west, south, east, north] = box;
    const centerState = this.getFeedStatus({ lat: (south + north) / 2, lon: (west + east) / 2 });
    if (centerState.feedStatus !== 'uncovered') return centerState;
    const cells = this.map
      .listWaterCells(this.clock.getTimeMs())
      .filter(({ cell }) => isInBox(getCellCenter(cell), box));
    const newest = maxBy(cells, ({ waterHeardMs }) => waterHeardMs);
    if (newest) return this.getCellFeedStatus(newest.cell);
    return findCoverageRegionsInBox(box).length > 0 ? NEVER_HEARD : OUTSIDE_COVERAGE;
  }

  findSource(name: string): SourceRow | undefined {
    return this.sources.find((source) => source.name === name);
  }

  /** `changedVessels` are those whose latest fix changed since the previous call. */
  async loadChanges(changedVessels: Vessel[]): Promise<void> {
    const sources = await this.repository.findSources();
    const cells = await this.repository.findChangedCells(this.revision);
    for (const vessel of changedVessels) this.map.setLastFix(vessel);
    for (const { name, activity } of sources) this.map.setSourceActivity(name, activity);
    for (const cell of cells) this.map.setHeardCell(cell.sourceName, cell);
    this.sources = sources;
    this.revision = cells.at(-1)?.revision ?? this.revision;
  }

  private getCellFeedStatus(cell: number): FeedState {
    const reception = this.map.getReception(cell, this.clock.getTimeMs());
    if (!reception) return NEVER_HEARD;
    return {
      feedStatus: reception.isLive ? 'live' : 'delayed',
      asOfMs: reception.asOfMs,
      isNeverHeard: false,
    };
  }
}
