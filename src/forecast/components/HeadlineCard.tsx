import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import type { Outlook } from '@/forecast/outlook';
import { getArrivalTimeMs, type Prediction } from '@/forecast/prediction';
import { formatCountdown } from '@/forecast/wake-text';
import { MAX_OVERLAY_FONT_SCALE } from '@/map/overlay-text';
import { SpotPicker } from '@/spots/components/SpotPicker';
import type { Spot } from '@/spots/spot';
import { getTimeZone } from '@/time/time-zones';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { ArrivalTime } from './ArrivalTime';
import { NextWakeDetails } from './NextWakeDetails';
import { NoWakeNotice } from './NoWakeNotice';
import { QualityRing } from './QualityRing';
import { SpotWakeStrip } from './SpotWakeStrip';

const RING_SIZE = 60;

function NextWake({
  spot,
  outlook,
}: {
  spot: Spot;
  outlook: Outlook & { nextWake: Prediction };
}): ReactElement {
  const { nextWake, nowMs } = outlook;
  const timeZone = getTimeZone(spot);
  return (
    <Touchable
      accessibilityHint="Opens this spot’s forecast"
      onPress={() => router.push(`/spots/${spot.id}`)}
    >
      <ArrivalTime
        timeMs={getArrivalTimeMs(nextWake)}
        timeZone={timeZone}
        countdown={formatCountdown(nextWake, nowMs)}
        style={styles.besideRing}
      />
      <NextWakeDetails outlook={outlook} timeZone={timeZone} maxFontScale={MAX_OVERLAY_FONT_SCALE} />
      <View style={styles.ring}>
        <QualityRing quality={nextWake.quality} size={RING_SIZE} />
      </View>
    </Touchable>
  );
}

interface HeadlineCardProps {
  spot: Spot;
  /** Shown when there is no wake to show, such as the tide. */
  detail?: string | null;
  footer?: ReactNode;
}

/** Says when the next wake reaches the selected spot. */
export function HeadlineCard({ spot, detail, footer }: HeadlineCardProps): ReactElement {
  const outlook = useOutlook(spot);
  // With large text, the lines that explain the headline take the room that the detail needs.
  const hasExplanation = outlook.noWakeHint || outlook.staleAgeMs !== null || outlook.dueWakes.length > 0;
  const isDetailHidden = useIsLargeText() && outlook.reason !== 'allFiltered' && hasExplanation;
  return (
    <FloatingSurface testID="headline" style={styles.card}>
      <View style={[styles.picker, outlook.nextWake && styles.besideRing]}>
        <SpotPicker spot={spot} variant="inline" />
      </View>
      {outlook.nextWake ? (
        <>
          <NextWake spot={spot} outlook={outlook} />
          <SpotWakeStrip spot={spot} outlook={outlook} />
        </>
      ) : (
        <NoWakeNotice
          outlook={outlook}
          timeZone={getTimeZone(spot)}
          detail={isDetailHidden ? null : detail}
          maxFontScale={MAX_OVERLAY_FONT_SCALE}
        />
      )}
      {footer}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 12 },
  picker: { zIndex: 1 },
  besideRing: { marginRight: RING_SIZE + 4 },
  ring: { position: 'absolute', top: -21, right: 0 },
});
