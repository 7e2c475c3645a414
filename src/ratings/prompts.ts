import { boolean, type InferType, string } from 'yup';
import { findNextWake, type Prediction } from '@/forecast/prediction';
import { getWaveState, toWave, waveSchema } from './wave';

export const promptSchema = waveSchema.shape({
  /** Why the app follows the wave. `opened` means that the user picked it from a spot's recent waves. */
  reason: string()
    .oneOf(['selected', 'alerted', 'opened'] as const)
    .required(),
  isDismissed: boolean().required(),
});
export type Prompt = InferType<typeof promptSchema>;

export interface SpotForecast {
  spotId: string;
  predictions: readonly Prediction[];
}

/** Adds the predictions that have no prompt yet. An alert also takes over an existing prompt. */
export function addPrompts(
  prompts: readonly Prompt[],
  { spotId, predictions }: SpotForecast,
  reason: Prompt['reason'],
): Prompt[] {
  const ids = new Set(predictions.map(({ id }) => id));
  const newPredictions = predictions.filter(
    ({ id }) => !prompts.some((prompt) => prompt.predictionId === id),
  );
  return [
    ...prompts.map((prompt) =>
      reason === 'alerted' && ids.has(prompt.predictionId) ? { ...prompt, reason } : prompt,
    ),
    ...newPredictions.map((prediction) => ({
      ...toWave(spotId, prediction),
      reason,
      isDismissed: reason === 'opened',
    })),
  ];
}

/** Moves each prompt to its prediction's latest arrival, and drops an unarrived one whose ship is no longer due. */
export function updatePrompts(prompts: readonly Prompt[], forecast: SpotForecast, nowMs: number): Prompt[] {
  return prompts.flatMap((prompt) => {
    if (prompt.spotId !== forecast.spotId) return prompt;
    const prediction = forecast.predictions.find(({ id }) => id === prompt.predictionId);
    if (prediction) return { ...prompt, ...toWave(prompt.spotId, prediction) };
    return prompt.arrivalTimeMs > nowMs ? [] : prompt;
  });
}

/** Picks the waves of the selected spot that are worth a prompt: the next ship, and a ferry once a day at most. */
export function pickPromptedPredictions(
  prompts: readonly Prompt[],
  { spotId, predictions }: SpotForecast,
  nowMs: number,
): Prediction[] {
  const hasFerryPrompt = prompts.some((prompt) => prompt.spotId === spotId && prompt.isFerry);
  const safeWakes = predictions.filter(({ isUnsafe }) => !isUnsafe);
  const ships = safeWakes.filter(({ vesselType }) => vesselType !== 'ferry');
  const candidates = [findNextWake(ships, nowMs), findNextWake(hasFerryPrompt ? ships : safeWakes, nowMs)];
  return predictions.filter((prediction) => candidates.includes(prediction));
}

/** Drops expired prompts, those of spots that are not in `spotIds`, and unarrived ones of a spot that is no longer selected. */
export function prunePrompts(
  prompts: readonly Prompt[],
  { spotIds, selectedSpotId }: { spotIds: string[]; selectedSpotId: string | undefined },
  nowMs: number,
): Prompt[] {
  return prompts.filter((prompt) => {
    const isDeselected = prompt.reason === 'selected' && prompt.spotId !== selectedSpotId;
    return (
      spotIds.includes(prompt.spotId) &&
      getWaveState(prompt, nowMs) !== 'expired' &&
      !(isDeselected && prompt.arrivalTimeMs > nowMs)
    );
  });
}
