import { Stack, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { nightTheme } from '@/on-water/night-theme';
import { interruptRecording } from '@/sessions/hooks/useRecording';
import { darkTheme, ThemeContext } from '@/ui/theme';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { GatePage } from './GatePage';
import { HiddenSystemBars } from './HiddenSystemBars';
import { RideGates } from './RideGates';
import { RideScreen } from './RideScreen';

export function OnWaterScreen(): ReactElement {
  const { isNight } = usePlotterSettings();
  const isFocused = useIsFocused();
  // The gates are not consulted again once the ride has started, so a lapse cannot lock the mode in the middle.
  const [isRiding, setIsRiding] = useState(false);
  const theme = isNight ? nightTheme : darkTheme;

  // A track is recorded only while this screen is open. Leaving it another way than End keeps what there is.
  useEffect(() => interruptRecording, []);

  function startRide(): void {
    recordUsageEvent('on_water_started');
    setIsRiding(true);
  }

  return (
    <ThemeContext value={theme}>
      <Stack.Screen options={{ gestureEnabled: !isRiding, autoHideHomeIndicator: isNight }} />
      {isNight && isFocused && <HiddenSystemBars />}
      <View style={[styles.fill, { backgroundColor: theme.background }]}>
        {isRiding ? (
          <RideScreen />
        ) : (
          <GatePage>
            <RideGates onPassed={startRide} />
          </GatePage>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
