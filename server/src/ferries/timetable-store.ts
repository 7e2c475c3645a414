import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { InjectRepository } from '@nestjs/typeorm';
import { sortBy } from 'es-toolkit';
import type { Repository } from 'typeorm';
import { Clock } from '../common/clock.js';
import { getErrorMessage } from '../common/errors.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import type { Settings } from '../settings/settings.js';
import { TimetableEntity } from './ferry.entity.js';
import { importTimetable } from './import-timetable.js';
import { SailingCalendar, type ScheduledSailing } from './scheduled-sailings.js';
import type { Crossing } from './timetable.js';

export const REFRESH_INTERVAL_MS = 12 * HOUR_MS;
export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
const LOAD_INTERVAL_MS = 30 * SECOND_MS;

/** Holds the imported timetables in memory on every server. The leader refreshes them from their addresses. */
@Injectable()
export class TimetableStore implements OnModuleInit {
  private readonly logger = new Logger(TimetableStore.name);
  private readonly refreshTimesMsByUrl = new Map<string, number>();
  private calendarsByChecksum = new Map<string, SailingCalendar>();

  constructor(
    @InjectRepository(TimetableEntity) private readonly repository: Repository<TimetableEntity>,
    private readonly config: ConfigService<Settings, true>,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.loadTimetables();
  }

  getCrossings(): Crossing[] {
    return [...this.calendarsByChecksum.values()].flatMap(({ timetable }) => timetable.crossings);
  }

  /** Returns the sailings that are at sea at some time from `fromMs` to `toMs`, by departure. */
  getSailings(fromMs: number, toMs: number): ScheduledSailing[] {
    const calendars = [...this.calendarsByChecksum.values()];
    return sortBy(
      calendars.flatMap((calendar) => calendar.getSailings(fromMs, toMs)),
      ['departureMs'],
    );
  }

  @Job({ name: 'refresh-ferry-timetables', intervalMs: RETRY_INTERVAL_MS, isLeaderOnly: true })
  async refreshDueFeeds(signal: AbortSignal): Promise<void> {
    for (const url of this.config.get('FERRY_SCHEDULE_URLS', { infer: true })) {
      const nowMs = this.clock.getTimeMs();
      if (signal.aborted || nowMs < (this.refreshTimesMsByUrl.get(url) ?? 0)) continue;
      try {
        const { summary, isExpired } = await importTimetable(this.repository, url, nowMs, signal);
        this.refreshTimesMsByUrl.set(url, nowMs + REFRESH_INTERVAL_MS);
        this.logger[isExpired ? 'warn' : 'log'](summary);
      } catch (error) {
        this.logger.error(getErrorMessage(error));
      }
    }
  }

  @Job({ name: 'load-ferry-timetables', intervalMs: LOAD_INTERVAL_MS, isLeaderOnly: false })
  async loadTimetables(): Promise<void> {
    const editions = await this.repository.find({ select: { checksum: true }, order: { agencyName: 'ASC' } });
    const calendars = new Map<string, SailingCalendar>();
    for (const { checksum } of editions) {
      const calendar =
        this.calendarsByChecksum.get(checksum) ??
        new SailingCalendar((await this.repository.findOneByOrFail({ checksum })).timetable);
      calendars.set(checksum, calendar);
    }
    this.calendarsByChecksum = calendars;
  }
}
