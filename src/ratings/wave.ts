import { boolean, type InferType, mixed, number, object, string } from 'yup';
import type { Schemas } from '@/api/client';
import type { Prediction } from '@/forecast/prediction';
import { formatDirection, formatShipName } from '@/forecast/wake-text';
import { DAY_MS, MINUTE_MS } from '@/time/durations';

export const PROMPT_DELAY_MS = 15 * MINUTE_MS;
const RATING_WINDOW_MS = DAY_MS;

/** A prediction for one spot, reduced to what rating it needs. It is kept after the forecast has moved on. */
export const waveSchema = object({
  predictionId: string().required(),
  spotId: string().required(),
  vesselName: string().required(),
  isFerry: boolean().required(),
  arrivalTimeMs: number().required(),
  heightM: number().required(),
  predictedQuality: number().required(),
  /** Such as "Southbound". Null, like `pass`, in a prompt that an earlier version stored. */
  direction: string().nullable().default(null),
  /** Sent with the rating unchanged. The server validates it. */
  pass: mixed<NonNullable<Schemas['RatingInput']['pass']>>().nullable().default(null),
});
export type Wave = InferType<typeof waveSchema>;

export type WaveState = 'upcoming' | 'passed' | 'rated' | 'expired';

export function toWave(spotId: string, prediction: Prediction): Wave {
  const { passTime, distanceM, courseDeg, speedKn, vesselType } = prediction;
  return {
    predictionId: prediction.id,
    spotId,
    vesselName: formatShipName(prediction),
    isFerry: vesselType === 'ferry',
    arrivalTimeMs: Date.parse(prediction.arrivalTime),
    heightM: prediction.heightM,
    predictedQuality: prediction.quality,
    direction: formatDirection(prediction),
    pass: { time: passTime, distanceM, courseDeg, speedKn, vesselType },
  };
}

export function getWaveState({ arrivalTimeMs }: Wave, nowMs: number, isRated = false): WaveState {
  if (isRated) return 'rated';
  if (nowMs > arrivalTimeMs + RATING_WINDOW_MS) return 'expired';
  return nowMs >= arrivalTimeMs + PROMPT_DELAY_MS ? 'passed' : 'upcoming';
}
