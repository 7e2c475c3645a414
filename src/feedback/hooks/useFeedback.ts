import { randomUUID } from 'expo-crypto';
import { object, string } from 'yup';
import { requestApi, type Schemas } from '@/api/client';
import { registerUploadKind, submitUpload } from '@/api/uploads/upload-queue';
import { createPersistedStore } from '@/storage/persisted-store';

export const MAX_FEEDBACK_LENGTH = 1000;

export const feedbackFormSchema = object({
  text: string()
    .trim()
    .required('Write a few words first')
    .max(MAX_FEEDBACK_LENGTH, 'Use 1,000 characters or fewer'),
});

type Feedback = Schemas['FeedbackInput'];

/** What is typed and not yet sent, so that leaving the form loses nothing. */
const draftState = createPersistedStore({
  key: 'feedback-draft',
  version: 1,
  schema: object({ text: string().defined() }),
  initialState: { text: '' },
});

export const feedbackUpload = registerUploadKind<Feedback>({
  name: 'feedback',
  // Feedback written while signed out stays anonymous, whoever is signed in when it is sent.
  send: (body, { ownerId, signal }) =>
    requestApi('post', '/feedback', { body, signal, tokenKind: ownerId ? 'current' : 'installation' }),
});

export function getFeedbackDraft(): string {
  return draftState.text;
}

export function saveFeedbackDraft(text: string): void {
  draftState.text = text;
}

export async function submitFeedback(feedback: Omit<Feedback, 'id'>): Promise<'sent' | 'waiting'> {
  const label = feedback.topic === 'coverage' ? 'Coverage request' : 'Feedback';
  const outcome = await submitUpload(feedbackUpload, { ...feedback, id: randomUUID() }, { label });
  saveFeedbackDraft('');
  return outcome;
}
