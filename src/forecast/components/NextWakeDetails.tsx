import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Outlook } from '@/forecast/outlook';
import { describeStaleness } from '@/forecast/outlook-text';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { describeReadyTime, describeWake, formatArrivalWindow } from '@/forecast/wake-text';
import { formatClockTime } from '@/time/time-zones';
import { preventLineBreaks } from '@/ui/line-breaks';
import { MAX_FONT_SCALES, Text } from '@/ui/Text';
import { useUnitFormat } from '@/units/useUnits';
import { StalenessNote } from './StalenessNote';

interface NextWakeDetailsProps {
  outlook: Outlook & { nextWake: Prediction };
  timeZone: string;
  maxFontScale?: number;
}

/** The lines under the headline's time. */
export function NextWakeDetails({
  outlook,
  timeZone,
  maxFontScale = MAX_FONT_SCALES.body,
}: NextWakeDetailsProps): ReactElement {
  const units = useUnitFormat();
  const { nextWake, nowMs } = outlook;
  const arrivalTimeMs = getArrivalTimeMs(nextWake);
  const timing =
    nowMs >= arrivalTimeMs
      ? formatClockTime(arrivalTimeMs, timeZone)
      : formatArrivalWindow(nextWake, timeZone);
  const readyTime = describeReadyTime(nextWake, nowMs, timeZone);
  return (
    <View style={styles.details}>
      <Text color="labelSecondary" maxFontSizeMultiplier={maxFontScale}>
        {describeWake(nextWake, units)} · {preventLineBreaks(timing)}
      </Text>
      {readyTime && (
        <Text weight="semibold" maxFontSizeMultiplier={maxFontScale}>
          {readyTime}
        </Text>
      )}
      <StalenessNote message={describeStaleness(outlook)} maxFontScale={maxFontScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, marginTop: 2 },
});
