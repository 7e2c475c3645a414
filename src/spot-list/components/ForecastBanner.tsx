import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaleForecastBanner } from '@/forecast/components/StaleForecastBanner';
import { usePredictionsOfTargets } from '@/forecast/hooks/usePredictions';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';

/** Says why the first spot without a current forecast has none. */
export function ForecastBanner({ spots }: { spots: readonly Spot[] }): ReactElement | null {
  const queryClient = useQueryClient();
  const forecasts = usePredictionsOfTargets(spots, { isPolling: useIsFocused() });
  const nowMs = useNow(MINUTE_MS);
  const staleIndex = forecasts.findIndex(({ state }) => ['offline', 'delayed', 'error'].includes(state));
  const [spot, forecast] = [spots[staleIndex], forecasts[staleIndex]];
  if (!spot || !forecast) return null;

  const retryAction = { label: 'Retry', onPress: () => void queryClient.refetchQueries({ type: 'active' }) };
  return (
    <View style={styles.banner}>
      <StaleForecastBanner forecast={forecast} timeZone={getTimeZone(spot)} nowMs={nowMs} />
      {forecast.state === 'error' && (
        <Banner icon="warning" message="Wakefront is having trouble" action={retryAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 12 },
});
