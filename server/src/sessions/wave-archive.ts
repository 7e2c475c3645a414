import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { groupBy, sortBy } from 'es-toolkit';
import { createRuler, toLonLat } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { getBoundingBox } from '../geography/boxes.js';
import { isHullMmsi, isSmallCraft } from '../on-water/hull.js';
import { MAX_LIVE_AGE_MS, type TimeInterval } from '../reception/reception.js';
import { ReceptionHistory } from '../reception/reception-history.js';
import type { VesselType } from '../vessels/vessel.js';
import { VesselHistory, type VesselTrack } from '../vessels/vessel-history.js';
import { MAX_FIX_GAP_MS, MAX_WAKE_DELAY_MS, PASS_SEARCH_RADIUS_M } from '../wakes/passes.js';
import type { TrackPoint } from '../wakes/track.js';
import { checkCrossing, type CheckedCrossing, judgeMeeting } from './verification.js';
import { findWakeCrossings } from './wake-crossings.js';

/** The track is searched in periods of this length, which bounds each query and each synchronous computation. */
const SEARCH_PERIOD_MS = 30 * MINUTE_MS;
/** A boat that rides a wake crosses its front repeatedly. Crossings within this time of the first are one meeting. */
const MEETING_DURATION_MS = 5 * MINUTE_MS;
const MAX_MEETING_COUNT = 300;

export interface WakeMeeting extends CheckedCrossing {
  mmsi: number;
  vesselName: string | null;
  vesselType: VesselType;
}

interface CrossingGroup {
  ship: VesselTrack;
  crossings: [CheckedCrossing, ...CheckedCrossing[]];
}

/** Reconstructs past waves from the recorded ship tracks, which determine every wave wherever it ran. */
@Injectable()
export class WaveArchive {
  constructor(
    private readonly history: VesselHistory,
    private readonly reception: ReceptionHistory,
  ) {}

  /** Returns the wakes that a boat on `track` met, in time order. */
  async findMeetings(track: TrackPoint[], ownBoatMmsi: number | null): Promise<WakeMeeting[]> {
    const groups: CrossingGroup[] = [];
    for (const period of splitIntoPeriods(track)) {
      const vessels = (await this.findVessels(period)).filter((vessel) => isOtherHull(vessel, ownBoatMmsi));
      for (const ship of vessels) {
        for (const crossing of findWakeCrossings(period, ship)) {
          addCrossing(groups, ship, checkCrossing(crossing, track, ship, vessels));
          await yieldToEventLoop();
        }
        await yieldToEventLoop();
      }
    }
    const meetings = groups.map(({ ship, crossings }) => ({
      mmsi: ship.mmsi,
      vesselName: ship.name,
      vesselType: ship.type,
      ...judgeMeeting(crossings),
    }));
    const highest = sortBy(meetings, ['heightM']).slice(-MAX_MEETING_COUNT);
    return sortBy(highest, ['timeMs']);
  }

  /** Returns the periods of `track` in which the feed did not cover the boat, so that wakes can be missing. */
  async findUnheardIntervals(track: TrackPoint[]): Promise<TimeInterval[]> {
    const [first] = track;
    if (!first) return [];
    // The history omits intervals under MAX_LIVE_AGE_MS, so a shorter track needs an earlier point to show an outage.
    const earlierPoint = { ...first, timeMs: first.timeMs - MAX_LIVE_AGE_MS };
    const intervals = await this.reception.findUnheardIntervals([earlierPoint, ...track]);
    return intervals
      .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, first.timeMs), endMs }))
      .filter(({ startMs, endMs }) => startMs < endMs);
  }

  private async findVessels(period: TrackPoint[]): Promise<VesselTrack[]> {
    const [first, last] = [period[0], period.at(-1)];
    if (!first || !last) return [];
    const box = createRuler(first.lat).bufferBBox(getBoundingBox(period.map(toLonLat)), PASS_SEARCH_RADIUS_M);
    return this.history.findTracksInBox(first.timeMs - MAX_WAKE_DELAY_MS, last.timeMs + MAX_FIX_GAP_MS, box);
  }
}

/** Only a small craft can be the rider's boat, so that `ownBoatMmsi` cannot remove the zones of a ship. */
function isOtherHull(vessel: VesselTrack, ownBoatMmsi: number | null): boolean {
  return isHullMmsi(vessel.mmsi) && !(vessel.mmsi === ownBoatMmsi && isSmallCraft(vessel));
}

function addCrossing(groups: CrossingGroup[], ship: VesselTrack, crossing: CheckedCrossing): void {
  const group = groups.findLast((candidate) => candidate.ship.mmsi === ship.mmsi);
  if (group && crossing.timeMs - group.crossings[0].timeMs < MEETING_DURATION_MS)
    group.crossings.push(crossing);
  else groups.push({ ship, crossings: [crossing] });
}

/** Each period also contains the first point of the next, so that no step of the track is left out. */
function splitIntoPeriods(track: TrackPoint[]): TrackPoint[][] {
  const periods = Object.values(groupBy(track, ({ timeMs }) => Math.floor(timeMs / SEARCH_PERIOD_MS)));
  return periods.map((period, index) => period.concat(periods[index + 1]?.[0] ?? []));
}
