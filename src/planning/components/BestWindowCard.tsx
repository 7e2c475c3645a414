import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openDay } from '@/planning/open-plan';
import { type DayWithWindow, getWindowSpan, MIN_WORTHWHILE_SCORE } from '@/planning/week';
import { describeWindow, formatDayName, formatHourSpan } from '@/planning/week-text';
import type { Spot } from '@/spots/spot';
import { useTides } from '@/tides/hooks/useTides';
import { getTimeZone } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useUnitFormat } from '@/units/useUnits';
import { ScoreBadge } from './ScoreBadge';

export function BestWindowCard({
  spot,
  day,
  poorWeekTitle,
  nowMs,
}: {
  spot: Spot;
  day: DayWithWindow;
  poorWeekTitle: string;
  nowMs: number;
}): ReactElement {
  const theme = useTheme();
  const units = useUnitFormat();
  const { timeline } = useTides(spot);
  const timeZone = getTimeZone(spot);
  const isPoor = day.bestWindow.score < MIN_WORTHWHILE_SCORE;
  const dayName = formatDayName(day, 'dddd', timeZone, nowMs);
  const hours = formatHourSpan(getWindowSpan(day.bestWindow), timeZone);
  return (
    <Touchable onPress={() => openDay(spot.id, day.date)}>
      <Card style={[styles.card, !isPoor && { backgroundColor: applyOpacity(theme.accent, 0.17) }]}>
        <Text variant="caption" color="labelSecondary">
          {isPoor ? spot.name : `Best window at ${spot.name}`}
        </Text>
        <View style={styles.summary}>
          <View style={styles.text}>
            <Text variant="title">{isPoor ? poorWeekTitle : dayName}</Text>
            <Text variant="row" weight="bold" color={isPoor ? 'label' : 'accent'}>
              {isPoor ? `At best: ${dayName}\n${hours}` : hours}
            </Text>
          </View>
          <ScoreBadge day={day} size={56} />
        </View>
        <Text color="labelSecondary">{describeWindow(day, timeline, units)}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 4 },
  text: { flex: 1 },
});
