import type { ReactElement } from 'react';
import { useSpotReminders } from '@/planning/reminders/reminders-state';
import { Section } from '@/ui/Section';
import { ReminderList } from './ReminderList';

export function SpotReminders({ spotId }: { spotId: string }): ReactElement | null {
  const spotReminders = useSpotReminders().filter(({ spot }) => spot.id === spotId);
  if (spotReminders.length === 0) return null;
  return (
    <Section title="Reminders">
      <ReminderList spotReminders={spotReminders} />
    </Section>
  );
}
