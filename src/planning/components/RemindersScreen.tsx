import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSpotReminders } from '@/planning/reminders/reminders-state';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ReminderList } from './ReminderList';

export function RemindersScreen(): ReactElement {
  const spotReminders = useSpotReminders();
  return (
    <Screen title="Reminders">
      {spotReminders.length === 0 ? (
        <EmptyState
          icon="clock"
          title="No reminders"
          message="Tap Remind me on a spot or a day, and we’ll tell you when to leave."
          action={{ label: 'Go to Spots', onPress: () => router.navigate('/spots') }}
        />
      ) : (
        <Section footer="A reminder moves with the forecast whenever the app is open.">
          <ReminderList spotReminders={spotReminders} />
        </Section>
      )}
    </Screen>
  );
}
