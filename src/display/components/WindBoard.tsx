import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { formatCompassPoint } from '@/geometry/compass';
import type { Spot } from '@/spots/spot';
import { formatLocalTime } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { useTheme } from '@/ui/theme';
import { useUnitFormat } from '@/units/useUnits';
import { WindArrow } from '@/wind/components/WindArrow';
import { useWind } from '@/wind/hooks/useWind';
import type { WindHour } from '@/wind/wind-hours';
import { getWindLevel } from '@/wind/wind-verdict';
import { BoardFigure, BoardTitle } from './BoardHeading';
import { BoardPlaceholder } from './BoardPlaceholder';
import { BoardText } from './BoardText';
import { DataAgeNote } from './DataAgeNote';

const LANDSCAPE_HOUR_COUNT = 10;
const PORTRAIT_HOUR_COUNT = 6;
/** Keeps a calm day from filling the chart. */
const MIN_FULL_SCALE_KN = 15;

function WindHourBars({ hours, timeZone }: { hours: WindHour[]; timeZone: string }): ReactElement {
  const theme = useTheme();
  const { scale } = useBoardLayout();
  const { formatSpeed } = useUnitFormat();
  const fullScaleKn = Math.max(MIN_FULL_SCALE_KN, ...hours.map(({ speedKn }) => speedKn));
  return (
    <Card style={[styles.bars, { padding: 22 * scale, gap: 12 * scale }]}>
      {hours.map(({ timeMs, speedKn, directionDeg }, index) => {
        const { color } = getWindLevel(speedKn);
        return (
          <View key={timeMs} accessible style={[styles.hour, { gap: 8 * scale }]}>
            <View style={{ flex: fullScaleKn - speedKn }} />
            <BoardText size={36} weight="bold" color={color}>
              {formatSpeed(speedKn, 0).value}
            </BoardText>
            <View
              style={[
                styles.bar,
                {
                  flex: speedKn,
                  borderRadius: 12 * scale,
                  backgroundColor: theme[color],
                },
              ]}
            />
            <View style={{ height: 32 * scale }}>
              {directionDeg !== null && <WindArrow directionDeg={directionDeg} size={32 * scale} />}
            </View>
            <BoardText size={22} color="labelSecondary" numberOfLines={1}>
              {index === 0 ? 'Now' : formatLocalTime(timeMs, timeZone, 'h A')}
            </BoardText>
          </View>
        );
      })}
    </Card>
  );
}

export function WindBoard({ spot }: { spot: Spot }): ReactElement {
  const { isLandscape, scale, padding } = useBoardLayout();
  const { formatSpeed } = useUnitFormat();
  const { hours, verdict, ageNote, problem, timeZone } = useWind(spot);
  const [present] = hours;

  if (!present) return <BoardPlaceholder spotName={spot.name} subject="wind" icon="wind" message={problem} />;

  const { value, unit } = formatSpeed(present.speedKn, 0);
  const direction = present.directionDeg === null ? undefined : formatCompassPoint(present.directionDeg);
  return (
    <View style={[styles.board, padding, { gap: 28 * scale }]}>
      <View>
        <BoardTitle spotName={spot.name} subject="wind" />
        <BoardFigure value={value} unit={unit} qualifier={direction} qualifierColor="labelSecondary" />
        <BoardText size={48} weight="bold" color={getWindLevel(present.speedKn).color}>
          {verdict}
        </BoardText>
        {present.gustKn !== null && (
          <BoardText size={30} color="labelSecondary">
            Gusts to {formatSpeed(present.gustKn, 0).text}
          </BoardText>
        )}
        {ageNote && <DataAgeNote message={ageNote} />}
      </View>
      <WindHourBars
        hours={hours.slice(0, isLandscape ? LANDSCAPE_HOUR_COUNT : PORTRAIT_HOUR_COUNT)}
        timeZone={timeZone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  bars: { flex: 1, flexDirection: 'row' },
  hour: { flex: 1, alignItems: 'center' },
  bar: { width: '62%', minHeight: 4 },
});
