import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeStaleForecast } from '@/display/forecast-age';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { QualityRing } from '@/forecast/components/QualityRing';
import { WakeStrip } from '@/forecast/components/WakeStrip';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import { explainNoWake, NO_WAKE_HEADLINES } from '@/forecast/outlook-text';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { describeReadyTime, describeWake, formatCountdown } from '@/forecast/wake-text';
import type { Spot } from '@/spots/spot';
import { formatLocalTime, getTimeZone, getZoneLabel } from '@/time/time-zones';
import { useUnitFormat } from '@/units/useUnits';
import { BoardFigure, BoardTitle } from './BoardHeading';
import { BoardNotice } from './BoardNotice';
import { BoardText } from './BoardText';
import { DataAgeNote } from './DataAgeNote';

const RING_SIZE = 116;
const STRIP_BAR_HEIGHT = 54;
const STRIP_SCALE = 1.6;

function NextWake({
  wake,
  nowMs,
  timeZone,
}: {
  wake: Prediction;
  nowMs: number;
  timeZone: string;
}): ReactElement {
  const { scale } = useBoardLayout();
  const unitFormat = useUnitFormat();
  const arrivalTimeMs = getArrivalTimeMs(wake);
  return (
    <>
      <BoardFigure
        value={formatLocalTime(arrivalTimeMs, timeZone, 'h:mm')}
        unit={compact([
          formatLocalTime(arrivalTimeMs, timeZone, 'A'),
          getZoneLabel(arrivalTimeMs, timeZone),
        ]).join(' ')}
      />
      <View style={[styles.row, { gap: 16 * scale }]}>
        <View style={styles.text}>
          <BoardText size={54} weight="bold" color="accent">
            {formatCountdown(wake, nowMs)}
          </BoardText>
          <BoardText size={26} color="labelSecondary" numberOfLines={2}>
            {compact([describeWake(wake, unitFormat), describeReadyTime(wake, nowMs, timeZone)]).join(' · ')}
          </BoardText>
        </View>
        <QualityRing quality={wake.quality} size={RING_SIZE * scale} />
      </View>
    </>
  );
}

/** When the next wake arrives. It counts down on the device between forecasts. */
export function NextWakePanel({ spot }: { spot: Spot }): ReactElement {
  const { scale } = useBoardLayout();
  const unitFormat = useUnitFormat();
  const outlook = useOutlook(spot);
  const { nextWake, reason, dueWakes, nowMs } = outlook;
  const staleNote = describeStaleForecast(outlook);
  const timeZone = getTimeZone(spot);
  const explanation = reason && explainNoWake(outlook, timeZone, unitFormat);
  const hasStrip = !reason || (outlook.state === 'live' && reason !== 'outdated');

  return (
    <View testID="next-wake">
      <BoardTitle spotName={spot.name} subject="next boat" />
      {nextWake ? (
        <NextWake wake={nextWake} nowMs={nowMs} timeZone={timeZone} />
      ) : (
        <BoardNotice message={reason === 'loading' ? null : NO_WAKE_HEADLINES[reason]} />
      )}
      {explanation && (
        <BoardText size={30} color="labelSecondary" numberOfLines={2}>
          {explanation}
        </BoardText>
      )}
      {staleNote && <DataAgeNote message={staleNote} />}
      {hasStrip && (
        <WakeStrip
          predictions={dueWakes}
          nowMs={nowMs}
          timeZone={timeZone}
          maxBarHeight={STRIP_BAR_HEIGHT * scale}
          scale={Math.max(1, STRIP_SCALE * scale)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
