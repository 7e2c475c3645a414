import { minBy, upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { usePredictions } from '@/forecast/hooks/usePredictions';
import { getCurrentWakes } from '@/forecast/outlook';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { formatShipName } from '@/forecast/wake-text';
import type { Spot } from '@/spots/spot';
import type { TideCursor } from '@/tides/hooks/useTideCursor';
import { describeCurrent, describeExtreme, getTideReading } from '@/tides/tide-reading';
import type { TideTimeline } from '@/tides/tide-timeline';
import { MINUTE_MS } from '@/time/durations';
import { formatClockTime } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { TEXT_STYLES } from '@/ui/typography';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { useUnitFormat } from '@/units/useUnits';

/** About half the width of a wake's dot. */
const WAKE_SNAP_MS = 15 * MINUTE_MS;
const MAX_DETAIL_FONT_SCALE = 1.5;

interface TideReadoutProps {
  spot: Spot;
  timeline: TideTimeline;
  cursor: TideCursor;
}

/** The tide and current under the cursor, or the wake that the cursor is on. */
export function TideReadout({ spot, timeline, cursor }: TideReadoutProps): ReactElement {
  const format = useUnitFormat();
  const lineCount = useIsLargeText() ? 2 : 1;
  const { fontScale } = useWindowDimensions();
  const detailLineHeight = TEXT_STYLES.body.lineHeight * Math.min(fontScale, MAX_DETAIL_FONT_SCALE);
  const { scrubbedTimeMs } = useSnapshot(cursor.state);
  const nowMs = useNow(MINUTE_MS);
  const forecast = usePredictions(spot);
  const { current, timeZone } = timeline;
  const timeMs = scrubbedTimeMs ?? nowMs;
  const isScrubbed = scrubbedTimeMs !== null;
  const reading = getTideReading(timeline, timeMs);
  const wake = isScrubbed ? findWakeAt(getCurrentWakes(forecast, nowMs), timeMs) : undefined;
  const detail = current
    ? describeCurrent(current, timeMs, timeZone, format)
    : reading?.nextExtreme && describeExtreme(reading.nextExtreme, timeZone);

  return (
    <View style={styles.readout}>
      <View style={styles.headline}>
        <Text variant="hero" isTabular numberOfLines={1} adjustsFontSizeToFit style={styles.height}>
          {reading && format.formatHeight(reading.heightM).text}
          <Text variant="row" color="tide">
            {reading && ` ${reading.trend}`}
          </Text>
        </Text>
        {isScrubbed && <Button isCompact variant="secondary" label="Now" onPress={cursor.followClock} />}
      </View>
      {/* The line count is fixed, so that the chart does not move under a finger that scrubs it. */}
      <Text
        color={wake ? 'label' : 'labelSecondary'}
        numberOfLines={lineCount}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
        style={{ minHeight: lineCount * detailLineHeight }}
      >
        {wake
          ? describeWake(wake, timeZone)
          : upperFirst([!isScrubbed && 'Now', detail].filter(Boolean).join(' · '))}
      </Text>
    </View>
  );
}

function findWakeAt(wakes: Prediction[], timeMs: number): Prediction | undefined {
  const getGapMs = (wake: Prediction): number => Math.abs(getArrivalTimeMs(wake) - timeMs);
  return minBy(
    wakes.filter((wake) => wake.filterReason === null && getGapMs(wake) <= WAKE_SNAP_MS),
    getGapMs,
  );
}

function describeWake(wake: Prediction, timeZone: string): string {
  const arrival = formatClockTime(getArrivalTimeMs(wake), timeZone);
  return `Wake ${arrival} · quality ${wake.quality} · ${formatShipName(wake)}`;
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 8 },
  headline: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  height: { flex: 1 },
});
