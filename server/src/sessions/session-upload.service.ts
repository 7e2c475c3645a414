import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import {
  ConflictException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { difference, range } from 'es-toolkit';
import { DataSource, type EntityManager, Not } from 'typeorm';
import { Clock } from '../common/clock.js';
import { HOUR_MS } from '../common/units.js';
import { PlacesService } from '../places/places.service.js';
import { FIX_RETENTION_MS } from '../vessels/vessel-history.js';
import type { TrackPoint } from '../wakes/track.js';
import { lockOwnedSession, SESSION_NOT_FOUND_MESSAGE } from './owned-session.js';
import { getPublicSegments, isWithinSegments } from './public-track.js';
import { type Audience, Session, SessionSummary, TrackBatch, WakeMet } from './session.entity.js';
import type { BatchReceipt, BatchUpload } from './sessions.schemas.js';
import { removeBadFixes, smoothSpeeds, splitAtGaps } from './track-statistics.js';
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
    private readonly dataSource: DataSource,
    private readonly archive: WaveArchive,
    private readonly places: PlacesService,
    private readonly clock: Clock,
  ) {}

  /** The first batch to arrive creates the session. A batch that is stored, or comes after the end, changes nothing. */
  storeBatch(userId: string, { id, batchIndex, points }: BatchUpload): Promise<BatchReceipt> {
    return this.dataSource.transaction(async (manager) => {
      await this.createSessionIfAbsent(manager, userId, id);
      const { state } = await lockOwnedSession(manager, userId, id);
      if (state === 'deleted') throw new NotFoundException(SESSION_NOT_FOUND_MESSAGE);
      if (state === 'recording') {
        const fixes = points.map(({ t, lat, lon, kn }) => ({ timeMs: Date.parse(t), lat, lon, speedKn: kn }));
        const batch = { sessionId: id, batchIndex, fixes };
        await manager.createQueryBuilder().insert().into(TrackBatch).values(batch).orIgnore().execute();
      }
      const batches = await manager.find(TrackBatch, {
        select: { batchIndex: true },
        where: { sessionId: id },
        order: { batchIndex: 'ASC' },
      });
      return { storedBatchIndexes: batches.map((batch) => batch.batchIndex) };
    });
  }

  async endSession(userId: string, id: string, batchCount: number): Promise<void> {
    const session = await this.dataSource.manager.findOneBy(Session, { id, userId });
    if (!session) throw new NotFoundException(SESSION_NOT_FOUND_MESSAGE);
    if (session.state !== 'recording') return;

    const track = await this.loadTrack(id, batchCount);
    const startMs = this.validateTrack(track);
    const meetings = await this.archive.findMeetings(track);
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

    // No lock is held during the computation, so a concurrent retry or deletion may have finished meanwhile.
    await this.dataSource.transaction(async (manager) => {
      if ((await lockOwnedSession(manager, userId, id)).state !== 'recording') return;
      const nowMs = this.clock.getTimeMs();
      await manager.insert(SessionSummary, summaries);
      await manager.insert(WakeMet, wakes);
      await manager.update(Session, id, {
        state: 'ended',
        updatedAt: new Date(nowMs),
        isArchiveExpired: nowMs - startMs > FIX_RETENTION_MS,
      });
    });
  }

  private async createSessionIfAbsent(manager: EntityManager, userId: string, id: string): Promise<void> {
    if (await manager.existsBy(Session, { id })) return;
    if ((await manager.countBy(Session, { userId, state: Not('deleted') })) >= MAX_SESSION_COUNT) {
      throw new UnprocessableEntityException(`Limit of ${MAX_SESSION_COUNT} sessions; delete one first`);
    }
    const session = { id, userId, state: 'recording' as const, updatedAt: new Date(this.clock.getTimeMs()) };
    await manager.createQueryBuilder().insert().into(Session).values(session).orIgnore().execute();
  }

  private async loadTrack(sessionId: string, batchCount: number): Promise<TrackPoint[]> {
    const batches = await this.dataSource.manager.findBy(TrackBatch, { sessionId });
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
