import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import type { Spot } from '@/spots/spot';
import { usePresentTide } from '@/tides/hooks/useTides';
import { describeCurrent } from '@/tides/tide-reading';
import { formatClockTime } from '@/time/time-zones';
import { Card } from '@/ui/Card';
import { useUnitFormat } from '@/units/useUnits';
import { BoardFigure, BoardTitle } from './BoardHeading';
import { BoardPlaceholder } from './BoardPlaceholder';
import { BoardText } from './BoardText';
import { BoardTideCurve } from './BoardTideCurve';

const EXTREME_COUNT = 4;

export function TideBoard({ spot }: { spot: Spot }): ReactElement {
  const { isLandscape, scale, padding } = useBoardLayout();
  const unitFormat = useUnitFormat();
  const { timeline, reading, problem, nowMs } = usePresentTide(spot);

  if (!timeline || !reading)
    return <BoardPlaceholder spotName={spot.name} subject="tide" icon="tide" message={problem} />;

  const { value, unit } = unitFormat.formatHeight(reading.heightM);
  const current = timeline.current && describeCurrent(timeline.current, nowMs, timeline.timeZone, unitFormat);
  const extremes = timeline.extremes.filter(({ timeMs }) => timeMs > nowMs).slice(0, EXTREME_COUNT);

  return (
    <View style={[styles.board, padding, { gap: 16 * scale }]}>
      <View>
        <BoardTitle spotName={spot.name} subject="tide" />
        <BoardFigure value={value} unit={unit} qualifier={reading.trend} qualifierColor="tide" />
        {current && (
          <BoardText size={32} color="labelSecondary">
            {upperFirst(current)}
          </BoardText>
        )}
      </View>
      <Card style={styles.curve}>
        <BoardTideCurve timeline={timeline} nowMs={nowMs} heightM={reading.heightM} />
      </Card>
      <View style={[styles.extremes, { gap: 16 * scale }]}>
        {extremes.map(({ timeMs, isHigh, heightM }) => (
          <Card
            key={timeMs}
            accessible
            style={{ flexGrow: 1, flexBasis: isLandscape ? '20%' : '40%', padding: 20 * scale }}
          >
            <BoardText size={26} weight="semibold" color={isHigh ? 'tide' : 'labelSecondary'}>
              {isHigh ? 'High' : 'Low'} {unitFormat.formatHeight(heightM).text}
            </BoardText>
            <BoardText size={40} weight="bold">
              {formatClockTime(timeMs, timeline.timeZone)}
            </BoardText>
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  curve: { flex: 1, padding: 0 },
  extremes: { flexDirection: 'row', flexWrap: 'wrap' },
});
