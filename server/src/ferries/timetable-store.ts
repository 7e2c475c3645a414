import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { sortBy, uniqBy } from 'es-toolkit';
import { Clock } from '../common/clock.js';
import { getErrorMessage } from '../common/errors.js';
import { getLocalDate } from '../common/time-zones.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common/units.js';
import { Job } from '../scheduler/job.decorator.js';
import type { Settings } from '../settings/settings.js';
import { FerriesRepository } from './ferries.repository.js';
import { importTimetable } from './import-timetable.js';
import { isDateInGap } from './route-gaps.js';
import { SailingCalendar, type ScheduledSailing } from './scheduled-sailings.js';
import { type Crossing, getRouteId } from './timetable.js';
import { getTimetableStatus, type TimetableStatus } from './timetable-status.js';

export const REFRESH_INTERVAL_MS = 12 * HOUR_MS;
export const RETRY_INTERVAL_MS = 15 * MINUTE_MS;
const LOAD_INTERVAL_MS = 30 * SECOND_MS;
/** About 10 m. */
const TERMINAL_DECIMAL_COUNT = 4;

/** Keeps the imported timetables in memory on every server. The leader refreshes them from their addresses. */
@Injectable()
export class TimetableStore implements OnModuleInit {
  private readonly logger = new Logger(TimetableStore.name);
  private readonly refreshTimesMsByUrl = new Map<string, number>();
  private calendarsByChecksum = new Map<string, SailingCalendar>();

  constructor(
    private readonly repository: FerriesRepository,
    private readonly config: ConfigService<Settings, true>,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.loadTimetables();
  }

  getCrossings(): Crossing[] {
    return [...this.calendarsByChecksum.values()].flatMap(({ timetable }) => timetable.crossings);
  }

  /** Returns the sailings that are at sea at some time from `fromMs` to `toMs`, by departure. `crossings` limits them. */
  getSailings(fromMs: number, toMs: number, crossings?: ReadonlySet<Crossing>): ScheduledSailing[] {
    const sailings = [...this.calendarsByChecksum.values()].flatMap((calendar) =>
      calendar.getSailings(fromMs, toMs, crossings),
    );
    return sortBy(uniqBy(sailings, getDuplicateKey), ['departureMs']);
  }

  /** Returns the crossings whose route is in a gap of its timetable at `timeMs`, which is now or later. */
  getUntimetabledCrossings(timeMs: number): Crossing[] {
    return [...this.calendarsByChecksum.values()].flatMap((calendar) => {
      const { crossings, timeZone } = calendar.timetable;
      const date = getLocalDate(timeMs, timeZone);
      const gaps = calendar.getRouteGaps(getLocalDate(this.clock.getTimeMs(), timeZone));
      const routeIds = new Set(
        gaps.filter((gap) => isDateInGap(date, gap)).map(({ crossing }) => getRouteId(crossing)),
      );
      return routeIds.size === 0 ? [] : crossings.filter((crossing) => routeIds.has(getRouteId(crossing)));
    });
  }

  getStatus(): TimetableStatus[] {
    return [...this.calendarsByChecksum.values()].map((calendar) =>
      getTimetableStatus(calendar, this.clock.getTimeMs()),
    );
  }

  @Job({ name: 'refresh-ferry-timetables', intervalMs: RETRY_INTERVAL_MS, isLeaderOnly: true })
  async refreshDueFeeds(signal: AbortSignal): Promise<void> {
    for (const url of this.config.get('FERRY_SCHEDULE_URLS', { infer: true })) {
      const nowMs = this.clock.getTimeMs();
      if (signal.aborted || nowMs < (this.refreshTimesMsByUrl.get(url) ?? 0)) continue;
      try {
        const { summary, hasWarning } = await importTimetable(this.repository, url, nowMs, signal);
        this.refreshTimesMsByUrl.set(url, nowMs + REFRESH_INTERVAL_MS);
        this.logger[hasWarning ? 'warn' : 'log'](summary);
      } catch (error) {
        this.logger.error(getErrorMessage(error));
      }
    }
  }

  @Job({ name: 'load-ferry-timetables', intervalMs: LOAD_INTERVAL_MS, isLeaderOnly: false })
  async loadTimetables(): Promise<void> {
    const calendars = new Map<string, SailingCalendar>();
    for (const checksum of await this.repository.findTimetableChecksums()) {
      const calendar =
        this.calendarsByChecksum.get(checksum) ??
        new SailingCalendar(await this.repository.getTimetable(checksum));
      calendars.set(checksum, calendar);
    }
    this.calendarsByChecksum = calendars;
  }
}

/** Equal for one sailing under two agency names, as after a renaming or in a regional feed that repeats another. */
function getDuplicateKey({ crossing: { origin, destination }, departureMs }: ScheduledSailing): string {
  const coordinates = [origin.lat, origin.lon, destination.lat, destination.lon];
  return [
    departureMs,
    ...coordinates.map((degrees) => Math.round(degrees * 10 ** TERMINAL_DECIMAL_COUNT)),
  ].join();
}
