import { round, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { correctionSchema } from '../spots/spots.schemas.js';
import { getWakeQuality } from '../wakes/wake-model.js';
import type { Prediction } from './predictions.js';

const MAX_PAST_CORRECTION_COUNT = 100;

const pastCorrectionSchema = z.object({ untilMs: z.number(), correction: correctionSchema });
type PastCorrection = z.infer<typeof pastCorrectionSchema>;

export const pastCorrectionsSchema = z
  .string()
  .describe('Earlier corrections of the spot, as a comma-separated list of UNTIL_EPOCH_MS:CORRECTION')
  .transform((text) =>
    text.split(',').map((entry) => {
      const [untilMs, correction] = entry.split(':').map(Number);
      return { untilMs, correction };
    }),
  )
  .pipe(z.array(pastCorrectionSchema).max(MAX_PAST_CORRECTION_COUNT));

/** Scales each wake from `currentCorrection` to the correction that the spot had when the wake arrived. */
export function applyPastCorrections(
  predictions: Prediction[],
  currentCorrection: number,
  pastCorrections: PastCorrection[],
): Prediction[] {
  const sortedCorrections = sortBy(pastCorrections, ['untilMs']);
  return predictions.map((prediction) => {
    const past = sortedCorrections.find(({ untilMs }) => prediction.arrivalTimeMs <= untilMs);
    if (!past) return prediction;
    const heightM = (prediction.heightM / currentCorrection) * past.correction;
    return {
      ...prediction,
      heightM: round(heightM, 3),
      quality: prediction.isUnsafe ? 0 : getWakeQuality(heightM),
    };
  });
}
