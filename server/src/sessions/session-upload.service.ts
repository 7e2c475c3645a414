import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ConflictException, Injectable, UnprocessableEntityException } from '@nestjs/common';
import { difference, range } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { HOUR_MS } from '../common/units.js';
import { PlacesService } from '../places/places.service.js';
import { FIX_RETENTION_MS } from '../vessels/vessel-history.js';
import type { TrackPoint } from '../wakes/track.js';
import { findGaps } from './completeness.js';
import { getPublicSegments, isWithinSegments } from './public-track.js';
import type { Audience, SessionSummary } from './session.entity.js';
import { SessionLogService } from './session-log.service.js';
import { SessionNotFoundException } from './session-not-found.exception.js';
import { SessionsRepository } from './sessions.repository.js';
import type { BatchReceipt, BatchUpload, OwnSession, SessionEnd } from './sessions.schemas.js';
import { removeBadFixes, shiftFixes, smoothSpeeds, splitAtGaps } from './track-statistics.js';
import { summarizeTrack } from './track-summary.js';
import { type WakeMeeting, WaveArchive } from './wave-archive.js';

export const MAX_SESSION_COUNT = 5000;
/** The app ends a recording after 12 h. The rest allows for a device clock that was corrected on the way. */
const MAX_SESSION_DURATION_H = 13;
const MAX_CLOCK_LEAD_MS = HOUR_MS;
const EARLIEST_SESSION_TIME_MS = Date.parse('2020-01-01T00:00:00Z');

/** Receives a track in batches and turns it into a summary. Every call can be repeated with no further effect. */
@Injectable()
export class SessionUploadService {
  constructor(
    private readonly repository: SessionsRepository,
    private readonly log: SessionLogService,
    private readonly archive: WaveArchive,
    private readonly places: PlacesService,
    private readonly clock: Clock,
  ) {}

  /** The first batch to arrive creates the session. A batch that is stored, or comes after the end, changes nothing. */
  async storeBatch(userId: string, { id, batchIndex, points }: BatchUpload): Promise<BatchReceipt> {
    const storedBatchIndexes = await this.repository.runInTransaction(async (repository) => {
      await this.createSessionIfAbsent(repository, userId, id);
      const session = await repository.lockSession(userId, id);
      if (!session || session.state === 'deleted') throw new SessionNotFoundException();
      if (session.state === 'recording') {
        const fixes = points.map(({ t, lat, lon, kn }) => ({ timeMs: Date.parse(t), lat, lon, speedKn: kn }));
        await repository.insertBatch({ sessionId: id, batchIndex, fixes });
      }
      return repository.listBatchIndexes(id);
    });
    return { storedBatchIndexes, serverTime: new Date(this.clock.getTimeMs()).toISOString() };
  }

  async endSession(userId: string, id: string, end: SessionEnd): Promise<OwnSession> {
    const session = await this.repository.findSession(userId, id);
    if (session?.state === 'recording') await this.summarizeSession(userId, id, end);
    return this.log.getOwnSession(userId, id);
  }

  private async summarizeSession(userId: string, id: string, end: SessionEnd): Promise<void> {
    const { batchCount, clockOffsetMs = 0, ownBoatMmsi = null, truncationReason = null } = end;
    const track = shiftFixes(await this.loadTrack(id, batchCount), clockOffsetMs);
    const startMs = this.validateTrack(track);
    const meetings = await this.archive.findMeetings(track, ownBoatMmsi);
    const unheardIntervals = await this.archive.findUnheardIntervals(track);
    const publicSegments = getPublicSegments(track).flatMap(splitAtGaps);
    const summaries = [
      ...(await this.createSummary(id, 'owner', splitAtGaps(track), meetings)),
      ...(await this.createSummary(id, 'public', publicSegments, meetings)),
    ];
    const wakes = meetings.map((meeting) => ({
      ...meeting,
      sessionId: id,
      time: new Date(meeting.timeMs),
      isOnPublicTrack: isWithinSegments(publicSegments, meeting.timeMs),
    }));

    // The computation runs without a lock, so a concurrent retry or deletion may have finished meanwhile.
    await this.repository.runInTransaction(async (repository) => {
      if ((await repository.lockSession(userId, id))?.state !== 'recording') return;
      const nowMs = this.clock.getTimeMs();
      await repository.insertSummaries(summaries);
      await repository.insertWakes(wakes);
      await repository.updateSession(id, {
        state: 'ended',
        updatedAt: new Date(nowMs),
        isArchiveExpired: nowMs - startMs > FIX_RETENTION_MS,
        completeness: { gaps: findGaps(track), unheardIntervals, truncationReason, clockOffsetMs },
      });
    });
  }

  private async createSessionIfAbsent(
    repository: SessionsRepository,
    userId: string,
    id: string,
  ): Promise<void> {
    if (await repository.hasSession(id)) return;
    if ((await repository.countSessions(userId)) >= MAX_SESSION_COUNT) {
      throw new UnprocessableEntityException(`Limit of ${MAX_SESSION_COUNT} sessions; delete one first`);
    }
    const updatedAt = new Date(this.clock.getTimeMs());
    await repository.insertSession({ id, userId, state: 'recording', updatedAt });
  }

  private async loadTrack(sessionId: string, batchCount: number): Promise<TrackPoint[]> {
    const batches = await this.repository.listBatches(sessionId);
    const storedIndexes = batches.map(({ batchIndex }) => batchIndex);
    const missingIndexes = difference(range(Math.max(batchCount, batches.length)), storedIndexes);
    if (missingIndexes.length > 0) {
      throw new ConflictException(
        `The track is incomplete: batch ${missingIndexes.join(', ')} did not arrive`,
      );
    }
    await yieldToEventLoop();
    const fixes = removeBadFixes(batches.flatMap((batch) => batch.fixes));
    await yieldToEventLoop();
    return smoothSpeeds(fixes);
  }

  /** Returns the start time of a valid track. */
  private validateTrack(track: TrackPoint[]): number {
    const [first, last] = [track[0], track.at(-1)];
    if (!first || !last || first === last) {
      throw new UnprocessableEntityException('A session needs at least two GPS positions');
    }
    if (first.timeMs < EARLIEST_SESSION_TIME_MS || last.timeMs > this.clock.getTimeMs() + MAX_CLOCK_LEAD_MS) {
      throw new UnprocessableEntityException('This session has the wrong date. Check your phone’s clock.');
    }
    if (last.timeMs - first.timeMs > MAX_SESSION_DURATION_H * HOUR_MS) {
      throw new UnprocessableEntityException(`A session can last at most ${MAX_SESSION_DURATION_H} hours`);
    }
    return first.timeMs;
  }

  /** Returns no summary for empty `segments`. */
  private async createSummary(
    sessionId: string,
    audience: Audience,
    segments: TrackPoint[][],
    meetings: WakeMeeting[],
  ): Promise<SessionSummary[]> {
    await yieldToEventLoop();
    const meetingTimesMs = meetings
      .map(({ timeMs }) => timeMs)
      .filter((timeMs) => isWithinSegments(segments, timeMs));
    const summary = summarizeTrack(segments, meetingTimesMs);
    if (!summary) return [];
    return [
      { ...summary, sessionId, audience, placeName: this.places.findNearestPlace(summary)?.name ?? null },
    ];
  }
}
