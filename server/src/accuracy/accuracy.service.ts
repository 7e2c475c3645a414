import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { forEachInSlices } from '../common/event-loop.js';
import type { Coordinate } from '../common/geometry.js';
import { DAY_MS } from '../common/units.js';
import { findCoverageRegion } from '../geography/coverage.js';
import { Job } from '../scheduler/job.decorator.js';
import { SCORING_INTERVAL_MS } from './accuracy-parameters.js';
import { AccuracyRecord, formatUtcDate, getStartDate } from './accuracy-record.js';
import { createAccuracyReport, createLocalAccuracy } from './accuracy-report.js';
import { AccuracyRepository } from './accuracy-repository.js';
import type { AccuracyReport, LocalAccuracyResponse } from './accuracy.schemas.js';
import { ForecastScorer } from './forecast-scorer.js';
import type { IssuedTrack } from './sample-forecasts.js';
import type { WindowScales } from './window-calibration.js';

/** `mmsi` is null for a sailing that has not departed, which has no observed track to be scored against. */
type VesselTrack = IssuedTrack & { mmsi: number | null };

/** Keeps the accuracy record in memory. The leader scores forecasts, and every server loads the totals. */
@Injectable()
export class AccuracyService implements OnModuleInit {
  private readonly scorer = new ForecastScorer();
  private tracks: readonly VesselTrack[] = [];
  private record = new AccuracyRecord([], 0);

  constructor(
    private readonly repository: AccuracyRepository,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): Promise<void> {
    return this.loadRecord();
  }

  /** Receives the tracks from which forecasts are being issued. */
  setTracks(tracks: readonly VesselTrack[]): void {
    this.tracks = tracks;
  }

  getWindowScales(regionId: string): WindowScales {
    return this.record.getWindowScales(regionId);
  }

  getLocalAccuracy(coordinate: Coordinate): LocalAccuracyResponse {
    const region = findCoverageRegion(coordinate);
    return { accuracy: region && createLocalAccuracy(this.record, region.id) };
  }

  getReport(): AccuracyReport {
    return createAccuracyReport(this.record);
  }

  @Job({ name: 'score-forecasts', intervalMs: SCORING_INTERVAL_MS, isLeaderOnly: true })
  async scoreForecasts(): Promise<void> {
    // Loaded first, so that a new leader adds to the totals of the previous one.
    await this.loadRecord();
    await forEachInSlices(this.tracks, (track) => {
      if (track.mmsi !== null) this.scorer.addTrack(track.mmsi, track, this.record);
    });
    const nowMs = this.clock.getTimeMs();
    const outcomes = this.scorer.takeOutcomes(nowMs);
    if (outcomes.length === 0) return;

    const record = this.record.addOutcomes(outcomes, nowMs);
    const today = formatUtcDate(nowMs);
    await this.repository.saveTotals(record.totals.filter(({ date }) => date === today));
  }

  @Job({ name: 'purge-accuracy', intervalMs: DAY_MS, isLeaderOnly: true })
  purgeTotals(): Promise<void> {
    return this.repository.deleteTotalsBefore(getStartDate(this.clock.getTimeMs()));
  }

  @Job({ name: 'load-accuracy', intervalMs: SCORING_INTERVAL_MS, isLeaderOnly: false })
  async loadRecord(): Promise<void> {
    this.record = new AccuracyRecord(await this.repository.findTotals(), this.clock.getTimeMs());
  }
}
