import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ReminderSubject } from '@/planning/reminders/reminder';
import { useReminderToggle } from '@/planning/reminders/useReminderToggle';
import type { Spot } from '@/spots/spot';
import { Button } from '@/ui/Button';

interface RemindButtonProps {
  spot: Spot;
  subject: ReminderSubject;
  nowMs: number;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RemindButton({
  spot,
  subject,
  nowMs,
  ...buttonProps
}: RemindButtonProps): ReactElement | null {
  const { isSet, isAvailable, toggleReminder } = useReminderToggle(spot, subject, nowMs);
  if (!isSet && !isAvailable) return null;
  return (
    <Button
      {...buttonProps}
      variant={isSet ? 'secondary' : 'primary'}
      label={isSet ? 'Reminder set' : 'Remind me'}
      accessibilityHint={isSet ? 'Cancels the reminder' : undefined}
      onPress={toggleReminder}
    />
  );
}
