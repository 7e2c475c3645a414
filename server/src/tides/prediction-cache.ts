import type { Station } from '@neaps/tide-database';
import { LRUCache } from 'lru-cache';
import type { TimeRange } from './harmonic-curve.js';

/** Keeps the most recently used results of `predict`. Many spots share a station, and its prediction never changes. */
export class PredictionCache<Prediction extends object> {
  private readonly predictions: LRUCache<string, Prediction>;

  constructor(
    private readonly predict: (station: Station, timeRange: TimeRange) => Prediction,
    maxCount: number,
  ) {
    this.predictions = new LRUCache({ max: maxCount });
  }

  getPrediction(station: Station, timeRange: TimeRange): Prediction {
    const key = `${station.id} ${timeRange.startMs} ${timeRange.endMs}`;
    const prediction = this.predictions.get(key) ?? this.predict(station, timeRange);
    this.predictions.set(key, prediction);
    return prediction;
  }
}
