import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { toApiError } from '@/api/api-error';
import { type FeedbackDraft, getFeedbackDraft, saveFeedbackDraft } from '@/feedback/feedback-draft';
import { feedbackFormSchema, MAX_FEEDBACK_LENGTH, submitFeedback } from '@/feedback/hooks/useFeedback';
import type { Coordinate } from '@/geometry/coordinates';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextField } from '@/ui/TextField';
import { LocationField } from './LocationField';

const TOPICS = [
  { value: 'general', label: 'Feedback' },
  { value: 'coverage', label: 'Ask for coverage' },
] as const;

const PLACEHOLDERS = {
  general: 'What’s working, and what isn’t?',
  coverage: 'Where do you ride? Which ships pass?',
};

interface FeedbackFormProps {
  /** A place outside coverage, which makes the message a coverage request. */
  initialLocation: Coordinate | null;
  onSubmitted: (outcome: 'sent' | 'waiting') => void;
}

export function FeedbackForm({ initialLocation, onSubmitted }: FeedbackFormProps): ReactElement {
  const { haptics } = useServices();
  const [initialValues] = useState<FeedbackDraft>(() => ({
    ...getFeedbackDraft(),
    ...(initialLocation && { topic: 'coverage', location: initialLocation }),
  }));
  const form = useFormik({
    initialValues,
    validationSchema: feedbackFormSchema,
    async onSubmit(draft, { setFieldError }) {
      try {
        onSubmitted(await submitFeedback(draft));
        haptics.playEffect('success');
      } catch (error) {
        haptics.playEffect('warning');
        setFieldError('text', toApiError(error).message);
      }
    },
  });
  const { topic, text, location } = form.values;
  const isErrorShown = form.submitCount > 0 || text.length > MAX_FEEDBACK_LENGTH;

  function changeDraft(changes: Partial<FeedbackDraft>): void {
    if (form.isSubmitting) return;
    const draft = { ...form.values, ...changes };
    saveFeedbackDraft(draft);
    void form.setValues(draft);
  }

  return (
    <>
      <SegmentedControl
        label="Topic"
        options={TOPICS}
        value={topic}
        onChange={(value) => changeDraft({ topic: value })}
      />
      <TextField
        multiline
        label="Message"
        placeholder={PLACEHOLDERS[topic]}
        value={text}
        error={isErrorShown ? form.errors.text : undefined}
        hint={`${text.length} of 1,000 characters`}
        editable={!form.isSubmitting}
        onChangeText={(value) => changeDraft({ text: value })}
      />
      <LocationField
        value={location}
        onChange={(value) => changeDraft({ location: value && { lat: value.lat, lon: value.lon } })}
      />
      <Button label="Send" isLoading={form.isSubmitting} style={styles.submit} onPress={form.submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: 8 },
});
