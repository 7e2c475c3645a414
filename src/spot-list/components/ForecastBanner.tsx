import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePredictions } from '@/forecast/hooks/usePredictions';
import type { Spot } from '@/spots/spot';
import { Banner } from '@/ui/Banner';

/** Says why the list has no current forecast. The causes affect every spot alike, so it follows only `spot`. */
export function ForecastBanner({ spot }: { spot: Spot | undefined }): ReactElement | null {
  const queryClient = useQueryClient();
  const { state } = usePredictions(spot, { isPolling: useIsFocused() });
  if (state !== 'offline' && state !== 'delayed' && state !== 'error') return null;

  const retryAction = { label: 'Retry', onPress: () => void queryClient.refetchQueries({ type: 'active' }) };
  return (
    <View style={styles.banner}>
      {state === 'offline' && <Banner icon="offline" message="Offline" />}
      {state === 'delayed' && <Banner icon="warning" message="Ship feed delayed" />}
      {state === 'error' && <Banner icon="warning" message="Wakefront is having trouble" action={retryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: 12 },
});
