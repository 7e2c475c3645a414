import type { ReactElement } from 'react';
import { deleteReminder, type SpotReminder } from '@/planning/reminders/reminders-state';
import { formatClockTime, formatLocalTime, getTimeZone } from '@/time/time-zones';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { RoundButton } from '@/ui/RoundButton';

export function ReminderList({ spotReminders }: { spotReminders: SpotReminder[] }): ReactElement {
  return (
    <ListGroup>
      {spotReminders.map(({ reminder, spot }) => {
        const timeZone = getTimeZone(spot);
        const { id, label, notifyTimeMs, isForecast } = reminder;
        const time = `${formatLocalTime(notifyTimeMs, timeZone, 'ddd')} ${formatClockTime(notifyTimeMs, timeZone)}`;
        return (
          <ListRow
            key={id}
            icon={isForecast ? 'bell' : 'bellOff'}
            title={isForecast ? time : 'No longer in the forecast'}
            subtitle={`${label} · ${spot.name}`}
            trailing={
              <RoundButton
                icon="close"
                label={`Cancel the reminder for ${time}`}
                onPress={() => deleteReminder(id)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
