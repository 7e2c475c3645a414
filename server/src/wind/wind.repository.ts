import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { chunk } from 'es-toolkit';
import { Between, In, LessThan, MoreThan, type Repository } from 'typeorm';
import { Buoy } from './buoy.entity.js';
import { type CallPurpose, WindCallCount } from './wind-call-count.entity.js';
import { WindPoint } from './wind-point.entity.js';

const UPSERT_BATCH_SIZE = 1000;

export interface DuePointQuery {
  requestedAfter: Date;
  attemptedUntil: Date;
  /** Only this many points are considered, those with the earliest `createdAt`. */
  maxRefreshedPointCount: number;
  maxResultCount: number;
}

export interface WindSummaryRow {
  pointCount: number;
  newestFetchedAt: Date | null;
  newestBuoyReadingAt: Date | null;
  weightedCallCount: number;
}

@Injectable()
export class WindRepository {
  constructor(
    @InjectRepository(WindPoint) private readonly points: Repository<WindPoint>,
    @InjectRepository(Buoy) private readonly buoys: Repository<Buoy>,
    @InjectRepository(WindCallCount) private readonly callCounts: Repository<WindCallCount>,
  ) {}

  findPoint(id: string): Promise<WindPoint | null> {
    return this.points.findOneBy({ id });
  }

  /** Returns points in coverage, the longest without a download first. */
  async findDuePoints(query: DuePointQuery): Promise<WindPoint[]> {
    const rows = await this.points.query<{ id: string }[]>(
      `SELECT id FROM (
         SELECT id, attempted_at FROM wind_points
         WHERE is_covered AND requested_at > $1 ORDER BY created_at, id LIMIT $3
       ) refreshed_points
       WHERE attempted_at <= $2 ORDER BY attempted_at LIMIT $4`,
      [query.requestedAfter, query.attemptedUntil, query.maxRefreshedPointCount, query.maxResultCount],
    );
    return this.points.find({ where: { id: In(rows.map(({ id }) => id)) }, order: { attemptedAt: 'ASC' } });
  }

  async insertPoint(point: WindPoint): Promise<void> {
    await this.points.createQueryBuilder().insert().values(point).orIgnore().execute();
  }

  async updatePoint(id: string, changes: Partial<WindPoint>): Promise<void> {
    await this.points.update(id, changes);
  }

  async deletePointsRequestedBefore(time: Date): Promise<void> {
    await this.points.delete({ requestedAt: LessThan(time) });
  }

  async deleteExcessWorldwidePoints(keptCount: number): Promise<void> {
    await this.points.query(
      `DELETE FROM wind_points
       WHERE id IN (SELECT id FROM wind_points WHERE NOT is_covered ORDER BY requested_at DESC OFFSET $1)`,
      [keptCount],
    );
  }

  /** Adds `weight` to the day's count unless the sum would exceed `limit`. Returns whether it did. */
  async tryAddCall(day: string, purpose: CallPurpose, weight: number, limit: number): Promise<boolean> {
    const rows = await this.callCounts.query<unknown[]>(
      `INSERT INTO wind_call_counts AS counts (day, purpose, weighted_count)
       SELECT $1::date, $2, $3::float8 WHERE $3::float8 <= $4::float8
       ON CONFLICT (day, purpose) DO UPDATE SET weighted_count = counts.weighted_count + $3
       WHERE counts.weighted_count + $3 <= $4
       RETURNING 1`,
      [day, purpose, weight, limit],
    );
    return rows.length > 0;
  }

  async deleteCallCountsBefore(day: string): Promise<void> {
    await this.callCounts.delete({ day: LessThan(day) });
  }

  findBuoys(): Promise<Buoy[]> {
    return this.buoys.find();
  }

  findRecentBuoys(southLat: number, northLat: number, observedAfter: Date): Promise<Buoy[]> {
    return this.buoys.findBy({ lat: Between(southLat, northLat), observedAt: MoreThan(observedAfter) });
  }

  async saveBuoys(buoys: Buoy[]): Promise<void> {
    for (const batch of chunk(buoys, UPSERT_BATCH_SIZE)) await this.buoys.upsert(batch, ['id']);
  }

  async deleteBuoysObservedBefore(time: Date): Promise<void> {
    await this.buoys.delete({ observedAt: LessThan(time) });
  }

  async getSummary(day: string): Promise<WindSummaryRow> {
    const [row] = await this.points.query<[WindSummaryRow]>(
      `SELECT count(*)::int AS "pointCount", max(fetched_at) AS "newestFetchedAt",
         (SELECT max(observed_at) FROM buoys) AS "newestBuoyReadingAt",
         (SELECT coalesce(sum(weighted_count), 0) FROM wind_call_counts WHERE day = $1) AS "weightedCallCount"
       FROM wind_points`,
      [day],
    );
    return row;
  }
}
