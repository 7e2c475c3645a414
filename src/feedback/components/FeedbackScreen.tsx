import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { parseCoordinate } from '@/spots/parse-coordinate';
import { EmptyState } from '@/ui/EmptyState';
import { leaveScreen } from '@/ui/leave-screen';
import { Screen } from '@/ui/Screen';
import { FeedbackForm } from './FeedbackForm';

const CONFIRMATIONS = {
  sent: {
    icon: 'checkCircle',
    title: 'Thanks, we got it',
    message: 'Your message is with the Wakefront team.',
  },
  waiting: {
    icon: 'upload',
    title: 'Saved to send later',
    message: 'We can’t reach Wakefront right now. Your message goes out by itself as soon as we can.',
  },
} as const;

export function FeedbackScreen(): ReactElement {
  const { lat, lon } = useLocalSearchParams();
  const [outcome, setOutcome] = useState<keyof typeof CONFIRMATIONS | null>(null);
  return (
    <Screen title="Feedback">
      {outcome ? (
        <EmptyState
          {...CONFIRMATIONS[outcome]}
          action={{ label: 'Done', onPress: () => leaveScreen('/settings') }}
        />
      ) : (
        <FeedbackForm initialLocation={parseCoordinate({ lat, lon })} onSubmitted={setOutcome} />
      )}
    </Screen>
  );
}
