import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { openCoverageRequest } from '@/feedback/open-coverage-request';
import type { Coordinate } from '@/geometry/coordinates';
import { MINUTE_MS } from '@/time/durations';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { Traffic } from '@/vessels/hooks/useTraffic';

interface TrafficBannerProps {
  traffic: Traffic;
  /** The water that the status is about, which gives the time zone and the location of a coverage request. */
  coordinate: Coordinate;
  /** False while the card above has a Retry button of its own. */
  hasRetry: boolean;
}

function getBannerProps(
  { traffic: { status, asOfMs, retry }, coordinate, hasRetry }: TrafficBannerProps,
  nowMs: number,
): ComponentProps<typeof Banner> | null {
  const asOf =
    asOfMs === null
      ? null
      : `as of ${preventLineBreaks(formatDayAndTime(asOfMs, getTimeZone(coordinate), nowMs))}`;
  switch (status) {
    case 'live':
    case 'loading':
      return null;
    case 'delayed':
      return { icon: 'clock', message: 'Ship feed delayed' };
    case 'offline':
      return { icon: 'offline', message: asOf ? `Offline · ships ${asOf}` : 'Offline' };
    case 'failed':
      return {
        icon: 'warning',
        message: asOf ? `Server trouble · ${asOf}` : 'Server trouble',
        action: hasRetry ? { label: 'Retry', onPress: retry } : undefined,
      };
    case 'uncovered':
      return {
        icon: 'globe',
        color: 'label',
        message: 'Outside ship coverage',
        action: { label: 'Request it', onPress: () => openCoverageRequest(coordinate) },
      };
  }
}

/** Says why the ships on the chart are not live. It is absent when they are. */
export function TrafficBanner(props: TrafficBannerProps): ReactElement | null {
  const bannerProps = getBannerProps(props, useNow(MINUTE_MS));
  if (!bannerProps) return null;
  return (
    <Animated.View entering={FadeInUp} style={styles.container}>
      <Banner {...bannerProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
});
