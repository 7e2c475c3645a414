import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createWindowSubject } from '@/planning/reminders/reminder';
import { shareCalendarEvent, sharePlan } from '@/planning/share-plan';
import { type DayWithWindow, getWindowSpan } from '@/planning/week';
import { describeWindow, formatHourSpan } from '@/planning/week-text';
import { useServices } from '@/services/services';
import type { Spot } from '@/spots/spot';
import { useTides } from '@/tides/hooks/useTides';
import { formatLocalTime, getTimeZone } from '@/time/time-zones';
import { Button } from '@/ui/Button';
import { RoundButton } from '@/ui/RoundButton';
import { useUnitFormat } from '@/units/useUnits';
import { RemindButton } from './RemindButton';

interface WindowProps {
  spot: Spot;
  day: DayWithWindow;
}

function useWindowDescription({ spot, day }: WindowProps): string {
  return describeWindow(day, useTides(spot).timeline, useUnitFormat());
}

export function WindowActions({ spot, day, nowMs }: WindowProps & { nowMs: number }): ReactElement {
  const services = useServices();
  const description = useWindowDescription({ spot, day });
  const event = {
    id: `${spot.id}-${day.date}`,
    title: `Wakes at ${spot.name}`,
    description,
    ...getWindowSpan(day.bestWindow),
  };
  return (
    <View style={styles.actions}>
      <RemindButton spot={spot} subject={createWindowSubject(day)} nowMs={nowMs} style={styles.action} />
      <Button
        variant="secondary"
        label="Add to calendar"
        onPress={() => shareCalendarEvent(services, event)}
        style={styles.action}
      />
    </View>
  );
}

export function ShareWindowButton({ spot, day }: WindowProps): ReactElement {
  const services = useServices();
  const timeZone = getTimeZone(spot);
  const span = getWindowSpan(day.bestWindow);
  const time = `${formatLocalTime(span.startMs, timeZone, 'dddd, MMM D')}, ${formatHourSpan(span, timeZone)}`;
  const text = `Wakes at ${spot.name}: ${time}. ${useWindowDescription({ spot, day })}`;
  return (
    <RoundButton variant="plain" icon="share" label="Share" onPress={() => sharePlan(services, spot, text)} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  action: { flexGrow: 1, flexShrink: 1 },
});
