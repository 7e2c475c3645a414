import { Counter, Gauge, Registry } from 'prom-client';
import type { ServerStatus } from './status.schemas.js';

/** A null value is unknown, and its sample is left out. */
type Sample = [labels: Record<string, string | number>, value: number | boolean | null | undefined];

/** Formats `status` in the Prometheus text format. */
export function formatMetrics(status: ServerStatus): Promise<string> {
  const { sources, regions, timetables, wind, alerts, accuracy, jobs } = status;
  const registry = new Registry();

  /** By the Prometheus convention, a name that ends in `_total` is a counter. */
  function addMetric(name: string, help: string, samples: Sample[]): void {
    const labelNames = Object.keys(samples[0]?.[0] ?? {});
    const knownSamples = samples.filter(([, value]) => value !== null && value !== undefined);
    if (knownSamples.length === 0) return;
    const options = { name: `wakefront_${name}`, help, labelNames, registers: [registry] };
    const metric = name.endsWith('_total') ? new Counter(options) : new Gauge(options);
    for (const [labels, value] of knownSamples) metric.inc(labels, Number(value));
  }
  function addValue(name: string, help: string, value: Sample[1]): void {
    addMetric(name, help, [[{}, value]]);
  }
  function addSourceMetric(
    name: string,
    help: string,
    field: 'isConnected' | 'ageS' | 'delayS' | 'clockLeadS' | 'acceptedCount',
  ): void {
    addMetric(
      `source_${name}`,
      help,
      sources.map((source) => [{ source: source.name }, source[field]]),
    );
  }

  addValue('problems', 'Number of problems that /status lists', status.problems.length);
  addValue('leader', 'Whether this server is the leader', status.isLeader);
  addValue('resident_memory_bytes', 'Resident memory of this server', process.memoryUsage.rss());
  addMetric(
    'job_failures_total',
    'Failed runs on this server',
    jobs.map(({ name, failureCount }) => [{ name }, failureCount]),
  );

  addSourceMetric('connected', 'Whether the source is connected', 'isConnected');
  addSourceMetric('age_seconds', 'Time since the newest fix inside coverage', 'ageS');
  addSourceMetric('delay_seconds', 'Median age of a fix on arrival', 'delayS');
  addSourceMetric('clock_lead_seconds', "How far the source's clock is ahead", 'clockLeadS');
  addSourceMetric('accepted_total', 'Accepted records', 'acceptedCount');
  addMetric(
    'source_rejected_total',
    'Rejected records',
    sources.flatMap(({ name, rejectedCounts }) =>
      Object.entries(rejectedCounts).map(([cause, count]): Sample => [{ source: name, cause }, count]),
    ),
  );
  addMetric(
    'region_status',
    '1 for the current status',
    regions.map((region) => [{ region: region.id, status: region.status }, 1]),
  );
  addMetric(
    'region_age_seconds',
    'Time since the region was last heard',
    regions.map(({ id, ageS }) => [{ region: id }, ageS]),
  );

  // Two timetables can have one agency name.
  addMetric(
    'timetable_expiry_seconds',
    'Time until the last sailing day ends',
    timetables.map(({ agencyName, expiresInS }, index) => [{ agency: agencyName, index }, expiresInS]),
  );

  addValue('wind_forecast_age_seconds', 'Time since the last wind download', wind?.newestForecastAgeS);
  addValue('wind_buoy_age_seconds', 'Age of the newest buoy reading', wind?.newestBuoyReadingAgeS);
  addValue('wind_calls_today', 'Weighted calls since midnight UTC', wind?.weightedCallCount);
  addValue('wind_daily_call_limit', 'WIND_DAILY_CALL_LIMIT', wind?.dailyCallLimit);

  addValue('alert_cycle_age_seconds', "Time since the leader's last alert cycle", alerts?.lastCycleAgeS);
  addValue('alert_waiting_batches', 'Queued batches of pushes', alerts?.waitingBatchCount);
  addValue(
    'alert_delay_seconds',
    'Longest time from decision to gateway in 15 min',
    alerts?.maxDeliveryDelayS,
  );

  addMetric(
    'forecast_accurate_ratio',
    'Forecasts of the last 7 days that were within 2 min',
    accuracy.map((row) => [{ region: row.regionId, lead_minutes: row.leadMinutes }, row.accurateFraction]),
  );
  return registry.metrics();
}
