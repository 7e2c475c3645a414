import { isEqual } from 'es-toolkit';
import { snapshot, useSnapshot } from 'valtio';
import { deepClone } from 'valtio/utils';
import { array, boolean, object } from 'yup';
import { type Prompt, promptSchema } from '@/ratings/prompts';
import { createPersistedStore } from '@/storage/persisted-store';

const promptsState = createPersistedStore<{ prompts: Prompt[]; areRemindersEnabled: boolean }>({
  key: 'rating-prompts',
  version: 1,
  schema: object({ prompts: array(promptSchema).required(), areRemindersEnabled: boolean().required() }),
  initialState: { prompts: [], areRemindersEnabled: true },
});

export function usePrompts(): readonly Prompt[] {
  return useSnapshot(promptsState).prompts;
}

/** Applies one of the functions in prompts.ts. Most forecast polls change nothing, and then nothing is written. */
export function changePrompts(getNextPrompts: (prompts: readonly Prompt[]) => Prompt[]): void {
  const { prompts } = snapshot(promptsState);
  const nextPrompts = getNextPrompts(prompts);
  if (!isEqual(prompts, nextPrompts)) promptsState.prompts = deepClone(nextPrompts);
}

/** Dismisses a prompt together with the earlier ones, which would otherwise take its place one by one. */
export function dismissPromptsUntil(arrivalTimeMs: number): void {
  for (const prompt of promptsState.prompts) {
    if (prompt.arrivalTimeMs <= arrivalTimeMs) prompt.isDismissed = true;
  }
}

/** Keeps an open rating when sign-in replaces its spot with the account's spot at the same position. */
export function movePrompts(duplicateId: string, keptId: string): void {
  for (const prompt of promptsState.prompts) {
    if (prompt.spotId === duplicateId) prompt.spotId = keptId;
  }
}

export function useAreRemindersEnabled(): boolean {
  return useSnapshot(promptsState).areRemindersEnabled;
}

export function setRemindersEnabled(isEnabled: boolean): void {
  promptsState.areRemindersEnabled = isEnabled;
}
