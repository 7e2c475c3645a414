import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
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
    message: 'Your message goes out by itself as soon as Wakefront can be reached.',
  },
} as const;

export function FeedbackScreen(): ReactElement {
  const { lat, lon } = useLocalSearchParams();
  const [outcome, setOutcome] = useState<keyof typeof CONFIRMATIONS | null>(null);
  return (
    <Screen title="Feedback">
      {outcome ? (
        <Animated.View entering={FadeIn} style={styles.confirmation}>
          <EmptyState
            {...CONFIRMATIONS[outcome]}
            action={{ label: 'Done', onPress: () => leaveScreen('/settings') }}
          />
        </Animated.View>
      ) : (
        <FeedbackForm initialLocation={parseCoordinate({ lat, lon })} onSubmitted={setOutcome} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  confirmation: { flexGrow: 1 },
});
