import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { object, string } from 'yup';
import { subscribeToAccountDeletion } from '@/account/account-deletion';
import { getUserId } from '@/api/auth-state';
import { requestApi, type Schemas } from '@/api/client';
import { registerUploadKind, submitUpload } from '@/api/uploads/upload-queue';
import {
  clearFeedbackDraft,
  deleteDraftOf,
  type FeedbackDraft,
  saveFeedbackDraft,
} from '@/feedback/feedback-draft';

export const MAX_FEEDBACK_LENGTH = 1000;

export const feedbackFormSchema = object({
  text: string()
    .trim()
    .required('Write a few words first')
    .max(MAX_FEEDBACK_LENGTH, 'Use 1,000 characters or fewer'),
});

type Feedback = Schemas['FeedbackInput'];

export const feedbackUpload = registerUploadKind<Feedback>({
  name: 'feedback',
  // Feedback written while signed out stays anonymous, whoever is signed in when it is sent.
  send: (body, { ownerId, signal }) =>
    requestApi('post', '/feedback', { body, signal, tokenKind: ownerId ? 'current' : 'installation' }),
});

/** The draft moves to the queue before the request, so that closing the app meanwhile leaves one copy. */
export async function submitFeedback(draft: FeedbackDraft): Promise<'sent' | 'waiting'> {
  const { topic, text, location } = draft;
  const label = topic === 'coverage' ? 'Coverage request' : 'Feedback';
  const userId = getUserId();
  const body = { id: randomUUID(), topic, text, lat: location?.lat, lon: location?.lon };
  const submission = submitUpload(feedbackUpload, body, { label });
  clearFeedbackDraft();
  try {
    return await submission;
  } catch (error) {
    if (getUserId() === userId) saveFeedbackDraft(draft);
    throw error;
  }
}

export function useFeedbackEffects(): void {
  useEffect(() => subscribeToAccountDeletion(deleteDraftOf), []);
}
