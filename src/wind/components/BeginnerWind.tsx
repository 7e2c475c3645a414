import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCompassPoint } from '@/geometry/compass';
import { formatLocalTime } from '@/time/time-zones';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { useUnitFormat } from '@/units/useUnits';
import type { WindHour } from '@/wind/wind-hours';
import { getWindLevel, getWindVerdict, VERDICT_HOUR_COUNT } from '@/wind/wind-verdict';
import { WindArrow } from './WindArrow';

const MAX_BAR_HEIGHT = 40;
/** The least speed that fills a bar, so that a calm day looks calm. */
const MIN_FULL_SCALE_KN = 18;
const HOURS_PER_LABEL = 3;

interface BeginnerWindProps {
  firstHour: WindHour;
  hours: WindHour[];
  /** Names `firstHour` when it is not the present. */
  caption: string | null;
  timeZone: string;
}

/** The wind in `firstHour`, what it means for the wave, and the next hours as bars. */
export function BeginnerWind({ firstHour, hours, caption, timeZone }: BeginnerWindProps): ReactElement {
  const theme = useTheme();
  const { formatSpeed } = useUnitFormat();
  const { color } = getWindLevel(firstHour.speedKn);
  const nextHours = hours.slice(0, VERDICT_HOUR_COUNT);
  const fullScaleKn = Math.max(MIN_FULL_SCALE_KN, ...nextHours.map(({ speedKn }) => speedKn));
  const formatHour = (timeMs: number, index: number): string =>
    index === 0 && !caption ? 'Now' : formatLocalTime(timeMs, timeZone, 'h A');
  const hourlySpeeds = nextHours.map(
    ({ timeMs, speedKn }, index) => `${formatHour(timeMs, index)} ${formatSpeed(speedKn, 0).text}`,
  );
  return (
    <>
      <View accessible style={styles.headline}>
        <View style={styles.text}>
          {caption && (
            <Text weight="semibold" color="labelSecondary">
              {caption}
            </Text>
          )}
          <Text variant="hero" isTabular>
            {formatSpeed(firstHour.speedKn, 0).text}
            {firstHour.directionDeg !== null && (
              <Text variant="row" color={color}>{` from ${formatCompassPoint(firstHour.directionDeg)}`}</Text>
            )}
          </Text>
          <Text variant="row" weight="regular">
            {getWindVerdict(hours, timeZone)}
          </Text>
        </View>
        {firstHour.directionDeg !== null && (
          <View style={[styles.halo, { backgroundColor: applyOpacity(theme[color], 0.15) }]}>
            <WindArrow directionDeg={firstHour.directionDeg} size={24} color={color} />
          </View>
        )}
      </View>
      <View accessible role="img" aria-label={`Wind by hour: ${hourlySpeeds.join(', ')}`} style={styles.bars}>
        {nextHours.map(({ timeMs, speedKn }, index) => (
          <View key={timeMs} style={styles.hour}>
            <Text color="labelSecondary" allowFontScaling={false} style={styles.figure}>
              {formatSpeed(speedKn, 0).value}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: (MAX_BAR_HEIGHT * speedKn) / fullScaleKn,
                  backgroundColor: theme[getWindLevel(speedKn).color],
                },
              ]}
            />
            <Text color="labelTertiary" allowFontScaling={false} style={[styles.figure, styles.time]}>
              {index % HOURS_PER_LABEL === 0 && formatHour(timeMs, index)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  halo: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  hour: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '70%', minHeight: 4, borderRadius: 4 },
  figure: { height: 16, fontSize: 12, lineHeight: 16, textAlign: 'center' },
  time: { width: 44, marginTop: 2 },
});
