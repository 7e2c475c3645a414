import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { groupBy, sortBy } from 'es-toolkit';
import { createRuler, toLonLat } from '../common/geometry.js';
import { MINUTE_MS } from '../common/units.js';
import { getBoundingBox } from '../geography/boxes.js';
import type { VesselType } from '../vessels/vessel.js';
import { VesselHistory, type VesselTrack } from '../vessels/vessel-history.js';
import { MAX_FIX_GAP_MS, MAX_WAKE_DELAY_MS, PASS_SEARCH_RADIUS_M } from '../wakes/passes.js';
import type { TrackPoint } from '../wakes/track.js';
import { checkMeeting, type MeetingCheck } from './verification.js';
import { findWakeCrossings, type WakeCrossing } from './wake-crossings.js';

/** The track is searched in periods of this length, which bounds each query and each stretch of computation. */
const SEARCH_PERIOD_MS = 30 * MINUTE_MS;
/** A boat that rides a wake crosses its front again and again. Crossings within this time are one meeting. */
const MEETING_DURATION_MS = 5 * MINUTE_MS;
const MAX_MEETING_COUNT = 300;

export interface WakeMeeting extends WakeCrossing, MeetingCheck {
  mmsi: number;
  vesselName: string | null;
  vesselType: VesselType;
}

/** Reconstructs past waves from the recorded ship tracks, which hold every wave wherever it ran. */
@Injectable()
export class WaveArchive {
  constructor(private readonly history: VesselHistory) {}

  /** Returns the wakes that a boat on `track` met, in time order. */
  async findMeetings(track: TrackPoint[]): Promise<WakeMeeting[]> {
    const meetings: WakeMeeting[] = [];
    for (const period of splitIntoPeriods(track)) {
      const vessels = await this.findVessels(period);
      for (const ship of vessels) {
        for (const crossing of findWakeCrossings(period, ship)) {
          const previous = meetings.findLast(({ mmsi }) => mmsi === ship.mmsi);
          if (previous && crossing.timeMs - previous.timeMs < MEETING_DURATION_MS) continue;
          const identity = { mmsi: ship.mmsi, vesselName: ship.name, vesselType: ship.type };
          meetings.push({ ...identity, ...crossing, ...checkMeeting(crossing, track, ship, vessels) });
          await yieldToEventLoop();
        }
        await yieldToEventLoop();
      }
    }
    const highest = sortBy(meetings, ['heightM']).slice(-MAX_MEETING_COUNT);
    return sortBy(highest, ['timeMs']);
  }

  private async findVessels(period: TrackPoint[]): Promise<VesselTrack[]> {
    const [first, last] = [period[0], period.at(-1)];
    if (!first || !last) return [];
    const box = createRuler(first.lat).bufferBBox(getBoundingBox(period.map(toLonLat)), PASS_SEARCH_RADIUS_M);
    return this.history.findTracksInBox(first.timeMs - MAX_WAKE_DELAY_MS, last.timeMs + MAX_FIX_GAP_MS, box);
  }
}

/** Each period also holds the first point of the next, so that no step of the track is left out. */
function splitIntoPeriods(track: TrackPoint[]): TrackPoint[][] {
  const periods = Object.values(groupBy(track, ({ timeMs }) => Math.floor(timeMs / SEARCH_PERIOD_MS)));
  return periods.map((period, index) => period.concat(periods[index + 1]?.[0] ?? []));
}
