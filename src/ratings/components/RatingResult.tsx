import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { QualityBadge } from '@/forecast/components/QualityBadge';
import type { Rating } from '@/ratings/hooks/useRatings';
import { describeArrivalOffset, describeCorrectionChange, SCORE_SCALES } from '@/ratings/rating-text';
import type { Spot } from '@/spots/spot';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { leaveScreen } from '@/ui/leave-screen';
import { ListGroup } from '@/ui/ListGroup';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { ReminderSwitch } from './ReminderSwitch';

export function RatingResult({ rating, spot }: { rating: Rating; spot: Spot }): ReactElement {
  const isLargeText = useIsLargeText();
  const offset = describeArrivalOffset(spot.arrivalOffsetMinutes);
  const timingText = offset ? ` Times here are ${offset} than standard.` : '';
  return (
    <Animated.View entering={FadeIn} style={styles.page}>
      {'correction' in rating ? (
        <EmptyState
          icon="checkCircle"
          title="Thanks for rating"
          message={describeCorrectionChange(spot.name, rating) + timingText}
        />
      ) : (
        <EmptyState
          icon="upload"
          title="Saved to send later"
          message={`It tunes the forecast for ${spot.name} as soon as Wakefront can be reached.`}
        />
      )}
      <Card style={isLargeText ? styles.scoreList : styles.scoreColumns}>
        {SCORE_SCALES.map(({ key, label }) => (
          <View
            key={key}
            accessible
            aria-label={`${label} ${rating[key]}`}
            style={isLargeText ? styles.scoreRow : styles.scoreColumn}
          >
            <QualityBadge quality={rating[key]} />
            <Text color="labelSecondary" align={isLargeText ? undefined : 'center'} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </Card>
      <ListGroup>
        <ReminderSwitch />
      </ListGroup>
      <Button label="Done" onPress={() => leaveScreen('/')} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: 12 },
  scoreColumns: { flexDirection: 'row' },
  scoreColumn: { flex: 1, alignItems: 'center', gap: 8 },
  scoreList: { gap: 12 },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flexShrink: 1 },
});
