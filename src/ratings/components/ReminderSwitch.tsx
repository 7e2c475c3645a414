import type { ReactElement } from 'react';
import { useReminderSetting } from '@/ratings/hooks/useReminderSetting';
import { SwitchRow } from '@/ui/SwitchRow';

export function ReminderSwitch(): ReactElement {
  const { isOn, setIsOn } = useReminderSetting();
  return (
    <SwitchRow
      icon="star"
      title="Rating reminders"
      subtitle="15 min after a wave"
      value={isOn}
      onValueChange={setIsOn}
    />
  );
}
