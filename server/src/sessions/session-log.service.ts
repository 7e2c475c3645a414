import { Injectable, NotFoundException } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Clock } from '../common/clock.js';
import { DAY_MS, METERS_PER_FOOT } from '../common/units.js';
import { SESSION_NOT_FOUND_MESSAGE } from './owned-session.js';
import { Session, SessionSummary, TrackBatch, WakeMet } from './session.entity.js';
import type {
  Batch,
  ListedSession,
  LogPage,
  OwnSession,
  PageQuery,
  PublicSession,
  SessionPage,
  SessionTotals,
  WakeMetResponse,
} from './sessions.schemas.js';
import type { BoatFix } from './track-statistics.js';

export const PAGE_SIZE = 20;
export const RIDDEN_BY_WINDOW_MS = 30 * DAY_MS;

const SUMMARIES_SQL = `
  session_summaries summary
  JOIN sessions session ON session.id = summary.session_id
  JOIN users owner ON owner.id = session.user_id AND owner.deleted_at IS NULL`;

/** Selects the owner's summaries for the user id in $1, and the public ones when $1 is null. */
const VISIBLE_SQL = `(
  $1::uuid IS NULL AND summary.audience = 'public' AND session.is_public AND NOT session.is_hidden
  OR session.user_id = $1 AND summary.audience = 'owner'
)`;

const WAKE_COUNTS_SQL = `LATERAL (
  SELECT count(*)::integer AS "wakeCount", (count(*) FILTER (WHERE verified))::integer AS "verifiedCount"
  FROM wakes_met WHERE session_id = session.id AND (summary.audience = 'owner' OR is_on_public_track)
) AS counts`;

const OVERVIEW_COLUMNS = `
  session.id, session.is_public AS "public", owner.handle, started_at AS "startedAt", ended_at AS "endedAt",
  place_name AS "placeName", lat, lon, duration_s AS "durationS", distance_m AS "distanceM",
  average_kn AS "avgKn", top_kn AS "topKn", on_wave_s AS "onWaveSec"`;

type WithDates<Response> = Omit<Response, 'startedAt' | 'endedAt'> & { startedAt: Date; endedAt: Date };
type SessionWithoutWakes = Omit<PublicSession, 'wakes'>;

function formatDates({ startedAt, endedAt }: WithDates<object>): { startedAt: string; endedAt: string } {
  return { startedAt: startedAt.toISOString(), endedAt: endedAt.toISOString() };
}

export function toApiPoint({ timeMs, lat, lon, speedKn }: BoatFix): Batch['points'][number] {
  return { t: new Date(timeMs).toISOString(), lat, lon, kn: speedKn };
}

export function toWakeResponse({ time, minDistanceM, ...wake }: WakeMet): WakeMetResponse {
  const minDistanceFt = minDistanceM === null ? null : minDistanceM / METERS_PER_FOOT;
  return { ...wake, time: time.toISOString(), minDistanceFt };
}

/** Reads ended sessions, for their owner or for the public. */
@Injectable()
export class SessionLogService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listOwnSessions(userId: string, query: PageQuery): Promise<LogPage> {
    const [totals] = await this.dataSource.query<[SessionTotals]>(
      `SELECT count(*)::integer AS "sessionCount", coalesce(sum(duration_s), 0) AS "durationS",
         coalesce(sum(distance_m), 0) AS "distanceM", coalesce(sum(on_wave_s), 0) AS "onWaveSec",
         coalesce(sum("wakeCount"), 0)::integer AS "wakeCount",
         coalesce(sum("verifiedCount"), 0)::integer AS "verifiedCount"
       FROM ${SUMMARIES_SQL}, ${WAKE_COUNTS_SQL} WHERE ${VISIBLE_SQL}`,
      [userId],
    );
    return { ...(await this.listSessions(userId, query)), totals };
  }

  listPublicSessions(query: PageQuery): Promise<SessionPage> {
    return this.listSessions(null, query);
  }

  async getOwnSession(userId: string, sessionId: string): Promise<OwnSession> {
    const { manager } = this.dataSource;
    const summary = await this.getSummary(userId, sessionId);
    const { isHidden, isArchiveExpired } = await manager.findOneByOrFail(Session, { id: sessionId });
    return {
      ...summary,
      isHidden,
      isArchiveExpired,
      wakes: (await this.findWakes(sessionId)).map(toWakeResponse),
      batchCount: await manager.countBy(TrackBatch, { sessionId }),
      hasPublicTrack: await manager.existsBy(SessionSummary, { sessionId, audience: 'public' }),
    };
  }

  async getPublicSession(sessionId: string): Promise<PublicSession> {
    const summary = await this.getSummary(null, sessionId);
    const wakes = await this.findWakes(sessionId);
    return { ...summary, wakes: wakes.filter((wake) => wake.isOnPublicTrack).map(toWakeResponse) };
  }

  async getBatch(userId: string, sessionId: string, batchIndex: number): Promise<Batch> {
    const { manager } = this.dataSource;
    const isOwned = await manager.existsBy(Session, { id: sessionId, userId });
    const batch = isOwned && (await manager.findOneBy(TrackBatch, { sessionId, batchIndex }));
    if (!batch) throw new NotFoundException(SESSION_NOT_FOUND_MESSAGE);
    return {
      points: batch.fixes.map(toApiPoint),
    };
  }

  async countRiders(mmsi: number): Promise<number> {
    const [{ count }] = await this.dataSource.query<[{ count: number }]>(
      `SELECT count(DISTINCT owner.id)::integer FROM wakes_met wake
       JOIN sessions session ON session.id = wake.session_id
       JOIN users owner ON owner.id = session.user_id AND owner.deleted_at IS NULL
       WHERE wake.mmsi = $1 AND wake.verified AND wake.time > $2`,
      [mmsi, new Date(this.clock.getTimeMs() - RIDDEN_BY_WINDOW_MS)],
    );
    return count;
  }

  private async listSessions(ownerId: string | null, { cursor }: PageQuery): Promise<SessionPage> {
    const rows = await this.dataSource.query<WithDates<ListedSession>[]>(
      `SELECT ${OVERVIEW_COLUMNS}, thumbnail_lines AS "thumbnailLines", counts.*
       FROM ${SUMMARIES_SQL}, ${WAKE_COUNTS_SQL}
       WHERE ${VISIBLE_SQL} AND ($2::timestamptz IS NULL OR (started_at, summary.session_id) < ($2, $3::uuid))
       ORDER BY started_at DESC, summary.session_id DESC LIMIT $4`,
      [ownerId, ...(cursor ?? [null, null]), PAGE_SIZE + 1],
    );
    const sessions = rows.slice(0, PAGE_SIZE).map((row) => ({ ...row, ...formatDates(row) }));
    const last = sessions.at(-1);
    return { sessions, nextCursor: last && rows.length > PAGE_SIZE ? `${last.startedAt}_${last.id}` : null };
  }

  private async getSummary(ownerId: string | null, sessionId: string): Promise<SessionWithoutWakes> {
    const [row] = await this.dataSource.query<WithDates<SessionWithoutWakes>[]>(
      `SELECT ${OVERVIEW_COLUMNS}, lines, on_wave_lines AS "onWaveLines"
       FROM ${SUMMARIES_SQL} WHERE ${VISIBLE_SQL} AND session.id = $2`,
      [ownerId, sessionId],
    );
    if (!row) throw new NotFoundException(SESSION_NOT_FOUND_MESSAGE);
    return { ...row, ...formatDates(row) };
  }

  private findWakes(sessionId: string): Promise<WakeMet[]> {
    return this.dataSource.manager.find(WakeMet, { where: { sessionId }, order: { time: 'ASC' } });
  }
}
