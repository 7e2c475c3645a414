import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { at } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { Clock } from '../common/clock.js';
import type { BoundingBox } from '../common/geometry.js';
import { SECOND_MS } from '../common/units.js';
import { BoxIndex } from '../geography/box-index.js';
import { type EncodedBody, FAST_GZIP_OPTIONS } from '../http/encoded-body.js';
import type { Vessel } from './vessel.js';
import { toVesselResponse } from './vessel-response.js';
import { VesselStore } from './vessel-store.js';
import type { VesselList } from './vessels.schemas.js';

/** Past this count a box returns its longest vessels. */
export const MAX_LISTED_VESSEL_COUNT = 2000;
const MAX_CACHED_BODY_COUNT = 200;
/** Vessels turn stale and expire with time alone, so a snapshot ends even when the store is unchanged. */
const SNAPSHOT_DURATION_MS = SECOND_MS;

const compressWithGzip = promisify(gzip);

interface Snapshot {
  changeCount: number;
  timeMs: number;
  /** Longest vessel first. `json` is filled in on first use. */
  entries: { vessel: Vessel; json: string | null }[];
  positionIndex: BoxIndex;
}

/** Answers `GET /vessels`. Boxes that hold the same vessels share one serialized and compressed body. */
@Injectable()
export class VesselsService {
  private readonly bodiesByBox = new LRUCache<string, EncodedBody>({ max: MAX_CACHED_BODY_COUNT });
  private readonly bodiesByContent = new LRUCache<string, EncodedBody>({ max: MAX_CACHED_BODY_COUNT });
  private snapshot: Snapshot | null = null;

  constructor(
    private readonly store: VesselStore,
    private readonly clock: Clock,
  ) {}

  getVesselListBody(box: BoundingBox): EncodedBody {
    const snapshot = this.getSnapshot();
    const boxKey = box.join();
    const body = this.bodiesByBox.get(boxKey) ?? this.findOrEncodeBody(snapshot, box);
    this.bodiesByBox.set(boxKey, body);
    return body;
  }

  private findOrEncodeBody(snapshot: Snapshot, box: BoundingBox): EncodedBody {
    const { feedStatus, asOfMs } = this.store.getBoxFeedStatus(box);
    const indexes = new Uint32Array(snapshot.positionIndex.findIndexes(box))
      .sort()
      .subarray(0, MAX_LISTED_VESSEL_COUNT);
    const key = `${feedStatus} ${asOfMs} ${indexes.join()}`;
    const cachedBody = this.bodiesByContent.get(key);
    if (cachedBody) return cachedBody;

    const asOf: VesselList['asOf'] = asOfMs === null ? null : new Date(asOfMs).toISOString();
    const vessels = at(snapshot.entries, [...indexes]).map(
      (entry) => (entry.json ??= JSON.stringify(toVesselResponse(entry.vessel, snapshot.timeMs))),
    );
    const json = `{"feedStatus":"${feedStatus}","asOf":${JSON.stringify(asOf)},"vessels":[${vessels.join()}]}`;
    const body = { json, gzip: compressWithGzip(json, FAST_GZIP_OPTIONS) };
    this.bodiesByContent.set(key, body);
    return body;
  }

  private getSnapshot(): Snapshot {
    const changeCount = this.store.getChangeCount();
    const timeMs = this.clock.getTimeMs();
    if (this.snapshot?.changeCount !== changeCount || timeMs - this.snapshot.timeMs >= SNAPSHOT_DURATION_MS) {
      const vessels = this.store.getVessels().sort((a, b) => (b.lengthM ?? 0) - (a.lengthM ?? 0));
      this.snapshot = {
        changeCount,
        timeMs,
        entries: vessels.map((vessel) => ({ vessel, json: null })),
        positionIndex: new BoxIndex(vessels.map(({ lat, lon }) => [lon, lat, lon, lat])),
      };
      this.bodiesByBox.clear();
      this.bodiesByContent.clear();
    }
    return this.snapshot;
  }
}
