import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { usePredictions } from '@/forecast/hooks/usePredictions';
import type { Coordinate } from '@/geometry/coordinates';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';
import { preventLineBreaks } from '@/ui/line-breaks';
import type { Traffic } from '@/vessels/hooks/useTraffic';
import { CoverageBanner, lacksCoverage } from './CoverageBanner';

interface TrafficBannerProps {
  traffic: Traffic;
  spot: Spot | undefined;
  viewCenter: Coordinate;
}

/** Says why the selected spot or the ships in view are not live. The spot comes first. It is absent when both are. */
export function TrafficBanner({ traffic, spot, viewCenter }: TrafficBannerProps): ReactElement | null {
  const nowMs = useNow(MINUTE_MS);
  const forecast = usePredictions(spot);
  const { status, asOfMs, retry } = traffic;
  const asOf =
    asOfMs && `as of ${preventLineBreaks(formatDayAndTime(asOfMs, getTimeZone(viewCenter), nowMs))}`;

  function renderBanner(): ReactElement | null {
    if (status === 'offline') {
      return <Banner icon="offline" message={asOf ? `Offline · ships ${asOf}` : 'Offline'} />;
    }
    if (status === 'failed') {
      // A headline that failed to load has a Retry button of its own.
      const action = forecast.state === 'error' ? undefined : { label: 'Retry', onPress: retry };
      return (
        <Banner
          icon="warning"
          message={asOf ? `Server trouble · ${asOf}` : 'Server trouble'}
          action={action}
        />
      );
    }
    if (spot && lacksCoverage(forecast.state))
      return <CoverageBanner state={forecast.state} coordinate={spot} />;
    if (status === 'outdated' && asOf) return <Banner icon="clock" message={`Updating · ships ${asOf}`} />;
    if (lacksCoverage(status)) return <CoverageBanner state={status} coordinate={viewCenter} />;
    if (status === 'delayed' || forecast.state === 'delayed')
      return <Banner icon="clock" message="Ship feed delayed" />;
    return null;
  }

  const banner = renderBanner();
  return (
    banner && (
      <Animated.View entering={FadeInUp} style={styles.container}>
        {banner}
      </Animated.View>
    )
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
});
