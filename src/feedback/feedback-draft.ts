import { deepClone } from 'valtio/utils';
import { array, type InferType, number, object, string } from 'yup';
import { getUserId } from '@/api/auth-state';
import { createPersistedStore } from '@/storage/persisted-store';

const draftSchema = object({
  topic: string()
    .oneOf(['general', 'coverage'] as const)
    .required(),
  text: string().defined(),
  location: object({ lat: number().required(), lon: number().required() }).nullable().defined(),
});

export type FeedbackDraft = InferType<typeof draftSchema>;

const EMPTY_DRAFT: FeedbackDraft = { topic: 'general', text: '', location: null };

/** What is typed and not yet sent, so that leaving the form loses nothing. At most one draft per owner. */
const draftsState = createPersistedStore<{ drafts: { ownerId: string | null; draft: FeedbackDraft }[] }>({
  key: 'feedback-draft',
  version: 2,
  migrations: {
    1: ({ text }: { text: string }) => ({
      drafts: text ? [{ ownerId: null, draft: { ...EMPTY_DRAFT, text } }] : [],
    }),
  },
  schema: object({
    drafts: array(object({ ownerId: string().nullable().defined(), draft: draftSchema })).required(),
  }),
  initialState: { drafts: [] },
});

/** Returns the current user's draft, else the one written while signed out. */
export function getFeedbackDraft(): FeedbackDraft {
  return deepClone(findVisibleEntry()?.draft ?? EMPTY_DRAFT);
}

/** Replaces the draft that `getFeedbackDraft` returns, and gives it to the current user. */
export function saveFeedbackDraft(draft: FeedbackDraft): void {
  clearFeedbackDraft();
  draftsState.drafts.push({ ownerId: getUserId(), draft: deepClone(draft) });
}

export function clearFeedbackDraft(): void {
  const entry = findVisibleEntry();
  if (entry) deleteDraftOf(entry.ownerId);
}

export function deleteDraftOf(ownerId: string | null): void {
  draftsState.drafts = draftsState.drafts.filter((entry) => entry.ownerId !== ownerId);
}

function findVisibleEntry(): (typeof draftsState.drafts)[number] | undefined {
  const { drafts } = draftsState;
  return drafts.find(({ ownerId }) => ownerId === getUserId()) ?? drafts.find(({ ownerId }) => !ownerId);
}
