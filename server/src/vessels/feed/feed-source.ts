import type { Clock } from '../../common/clock.js';
import { findCoverageRegion } from '../../geography/coverage.js';
import type { SourceHealth } from '../../reception/feed-status.schemas.js';
import { ReceptionRecorder } from '../../reception/reception-recorder.js';
import { getStationKind } from '../ais-values.js';
import type { ReportOutcome } from '../tracking/tracked-vessel.js';
import { isUnderWay, type VesselReport } from '../vessel.js';
import { FIX_RETENTION_MS } from '../vessel-history.js';
import type { VesselTracker } from '../vessel-tracker.js';
import type { FeedReader, ReaderListener } from './feed-reader.js';
import { FixTimer, MAX_CLOCK_LEAD_MS } from './fix-timer.js';
import { JsonPoller } from './json-poller.js';
import { SourceMonitor } from './source-monitor.js';
import type { SourceSettings } from './source-settings.js';
import { StreamReader } from './stream-reader.js';

/** A fix that another source delivered first still shows what this source hears. A wrong position does not. */
const HEARD_OUTCOMES: ReportOutcome[] = ['accepted', 'duplicate', 'outdated', 'sharedMmsi'];

/** One entry of `VESSEL_FEED_URL`. It dates its reports, passes them to the shared tracker, and records what it hears. */
export class FeedSource implements ReaderListener {
  readonly name: string;
  readonly reader: FeedReader;
  readonly reception = new ReceptionRecorder();
  private readonly monitor = new SourceMonitor();
  private readonly timer = new FixTimer();

  constructor(
    settings: SourceSettings,
    private readonly tracker: VesselTracker,
    private readonly clock: Clock,
    private readonly onFailure: (reason: string) => void,
  ) {
    this.name = settings.name;
    this.reader =
      settings.format === 'json'
        ? new JsonPoller(settings, this, clock)
        : new StreamReader(settings, this, clock);
  }

  getHealth(): SourceHealth {
    return this.monitor.getHealth(this.clock.getTimeMs());
  }

  addReport(report: VesselReport, clockLeadMs?: number): void {
    const { mmsi, position: reportedPosition } = report;
    const kind = getStationKind(mmsi);
    if (!reportedPosition) {
      this.monitor.countRecord(kind === 'vessel' ? this.tracker.applyReport(report) : 'accepted');
      return;
    }

    const nowMs = this.clock.getTimeMs();
    const ageMs = nowMs - reportedPosition.timeMs;
    if (ageMs < -MAX_CLOCK_LEAD_MS || ageMs > FIX_RETENTION_MS) {
      this.monitor.countRecord('wrongDate');
      return;
    }
    const leadMs = clockLeadMs ?? Math.max(0, -ageMs);
    const position = { ...reportedPosition, timeMs: Math.min(nowMs, reportedPosition.timeMs - leadMs) };
    this.monitor.clockLead.setValue(mmsi, leadMs, nowMs);

    const isCovered = findCoverageRegion(position) !== null;
    if (isCovered && report.utcSecond !== undefined) {
      position.timeMs = Math.min(nowMs, this.timer.getFixTimeMs(mmsi, position, report.utcSecond));
    }
    const outcome = kind === 'vessel' ? this.tracker.applyReport({ ...report, position }) : 'accepted';
    this.monitor.countRecord(isCovered ? outcome : 'uncovered');
    if (!isCovered || !HEARD_OUTCOMES.includes(outcome)) return;
    this.reception.recordFix(position, kind);
    // A poll repeats the old fixes of vessels at rest, which report only every 3 min.
    if (isUnderWay(position)) this.monitor.delay.setValue(mmsi, nowMs - position.timeMs, nowMs);
  }

  countInvalidRecord(): void {
    this.monitor.countRecord('invalid');
  }

  recordConnection(): void {
    this.monitor.isConnected = true;
    this.monitor.lastError = null;
  }

  recordFailure(reason: string): void {
    this.monitor.isConnected = false;
    this.monitor.lastError = reason;
    this.onFailure(reason);
  }
}
