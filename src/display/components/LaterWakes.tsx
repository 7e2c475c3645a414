import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import { getArrivalTimeMs, isRideable } from '@/forecast/prediction';
import { describeQuality, getQualityLevel } from '@/forecast/quality';
import { formatShipName } from '@/forecast/wake-text';
import type { Spot } from '@/spots/spot';
import { formatClockTime, getTimeZone } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { BoardText } from './BoardText';

const MAX_ROW_COUNT = 3;

/** The wakes after the next one, or `fallback` when no wake is due. */
export function LaterWakes({ spot, fallback }: { spot: Spot; fallback: ReactElement }): ReactElement {
  const { scale } = useBoardLayout();
  const { nextWake, dueWakes } = useOutlook(spot);
  if (!nextWake) return fallback;
  const laterWakes = dueWakes.filter((wake) => wake !== nextWake && isRideable(wake)).slice(0, MAX_ROW_COUNT);

  return (
    <Card
      style={{
        flexGrow: 1,
        justifyContent: laterWakes.length === MAX_ROW_COUNT ? 'space-between' : 'flex-start',
        padding: 22 * scale,
        gap: 10 * scale,
      }}
    >
      <BoardText size={18} variant="caption" color="labelSecondary" style={styles.caption}>
        After that
      </BoardText>
      {laterWakes.length === 0 && (
        <BoardText size={28} color="labelSecondary">
          Nothing else due in the next 3 h
        </BoardText>
      )}
      {laterWakes.map((wake) => (
        <View key={wake.id} accessible style={[styles.row, { gap: 16 * scale }]}>
          <BoardText size={34} weight="bold" isTabular style={{ minWidth: 164 * scale }}>
            {formatClockTime(getArrivalTimeMs(wake), getTimeZone(spot))}
          </BoardText>
          <BoardText size={28} color="labelSecondary" numberOfLines={1} style={styles.name}>
            {wake.isPossible && 'Possible · '}
            {formatShipName(wake)}
          </BoardText>
          <BoardText
            size={34}
            weight="extraBold"
            color={getQualityLevel(wake.quality).color}
            aria-label={describeQuality(wake.quality)}
          >
            {wake.quality}
          </BoardText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { letterSpacing: 0.8 },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  name: { flex: 1 },
});
