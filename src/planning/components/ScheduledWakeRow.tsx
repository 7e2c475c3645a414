import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QualityBadge } from '@/forecast/components/QualityBadge';
import { FILTER_REASON_LABELS } from '@/forecast/wake-text';
import { createSailingSubject } from '@/planning/reminders/reminder';
import { useReminderToggle } from '@/planning/reminders/useReminderToggle';
import type { ScheduledWake } from '@/planning/week';
import type { Spot } from '@/spots/spot';
import { formatClockTime, formatLocalTime, getTimeZone } from '@/time/time-zones';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';

export function ScheduledWakeRow({
  spot,
  wake,
  nowMs,
}: {
  spot: Spot;
  wake: ScheduledWake;
  nowMs: number;
}): ReactElement {
  const { isSet, isAvailable, toggleReminder } = useReminderToggle(spot, createSailingSubject(wake), nowMs);
  const timeZone = getTimeZone(spot);
  const { filterReason, isUnsafe, lengthM } = wake;
  const time = formatClockTime(Date.parse(wake.arrivalTime), timeZone);
  const notes = compact([
    isUnsafe && 'Too close to be safe',
    filterReason && FILTER_REASON_LABELS[filterReason],
    lengthM === null && 'Size unknown',
  ]);
  return (
    <View style={styles.row}>
      <QualityBadge quality={wake.quality} isDimmed={filterReason !== null} />
      <View accessible style={styles.text}>
        <Text variant="row" color={filterReason ? 'labelSecondary' : 'label'}>
          {time} <Text color="labelSecondary">Scheduled</Text>
        </Text>
        <Text color="labelSecondary">
          To {wake.destination}, leaving {formatLocalTime(Date.parse(wake.departureTime), timeZone, 'h:mm')}
        </Text>
        {notes.length > 0 && (
          <Text variant="footnote" color={isUnsafe ? 'danger' : 'labelSecondary'}>
            {notes.join(' · ')}
          </Text>
        )}
      </View>
      {(isSet || (isAvailable && !isUnsafe)) && (
        <RoundButton
          variant={isSet ? 'accent' : 'raised'}
          icon="bell"
          iconColor={isSet ? 'onAccent' : 'labelSecondary'}
          label={`${isSet ? 'Cancel the reminder for' : 'Remind me of'} the ${time} wake`}
          onPress={toggleReminder}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  text: { flex: 1 },
});
