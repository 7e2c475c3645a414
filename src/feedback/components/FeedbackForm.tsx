import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toApiError } from '@/api/api-error';
import {
  feedbackFormSchema,
  getFeedbackDraft,
  MAX_FEEDBACK_LENGTH,
  saveFeedbackDraft,
  submitFeedback,
} from '@/feedback/hooks/useFeedback';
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

interface FeedbackValues {
  topic: (typeof TOPICS)[number]['value'];
  text: string;
  location: Coordinate | null;
}

interface FeedbackFormProps {
  /** A place outside coverage, which makes the message a coverage request. */
  initialLocation: Coordinate | null;
  onSubmitted: (outcome: 'sent' | 'waiting') => void;
}

export function FeedbackForm({ initialLocation, onSubmitted }: FeedbackFormProps): ReactElement {
  const { haptics } = useServices();
  const form = useFormik<FeedbackValues>({
    initialValues: {
      topic: initialLocation ? 'coverage' : 'general',
      text: getFeedbackDraft(),
      location: initialLocation,
    },
    validationSchema: feedbackFormSchema,
    async onSubmit({ topic, text, location }, { setFieldError }) {
      try {
        onSubmitted(await submitFeedback({ topic, text, ...location }));
        haptics.playEffect('success');
      } catch (error) {
        haptics.playEffect('warning');
        setFieldError('text', toApiError(error).message);
      }
    },
  });
  const { topic, text, location } = form.values;
  const isErrorShown = form.submitCount > 0 || text.length > MAX_FEEDBACK_LENGTH;

  return (
    <>
      <SegmentedControl
        label="Topic"
        options={TOPICS}
        value={topic}
        onChange={(value) => form.setFieldValue('topic', value)}
      />
      <TextField
        multiline
        label="Message"
        placeholder={PLACEHOLDERS[topic]}
        value={text}
        error={isErrorShown ? form.errors.text : undefined}
        hint={`${text.length} of 1,000 characters`}
        onChangeText={(value) => {
          saveFeedbackDraft(value);
          void form.setFieldValue('text', value);
        }}
      />
      <LocationField value={location} onChange={(value) => form.setFieldValue('location', value)} />
      <Button label="Send" isLoading={form.isSubmitting} style={styles.submit} onPress={form.submitForm} />
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: 8 },
});
