import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaleForecastBanner } from '@/forecast/components/StaleForecastBanner';
import { usePredictions } from '@/forecast/hooks/usePredictions';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';

/** Says why the list has no current forecast. The causes affect every spot alike, so it follows only `spot`. */
export function ForecastBanner({ spot }: { spot: Spot | undefined }): ReactElement | null {
  const queryClient = useQueryClient();
  const forecast = usePredictions(spot, { isPolling: useIsFocused() });
  const nowMs = useNow(MINUTE_MS);
  if (!spot || !['offline', 'delayed', 'error'].includes(forecast.state)) return null;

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
