import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { RIDE_THEMES } from '@/on-water/ride-themes';
import { interruptRecording } from '@/sessions/hooks/useRecording';
import { ThemeContext } from '@/ui/theme';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { HiddenSystemBars } from './HiddenSystemBars';
import { RideScreen } from './RideScreen';
import { SetupPage } from './SetupPage';
import { SetupSteps } from './SetupSteps';

export function OnWaterScreen(): ReactElement {
  const { themeName } = usePlotterSettings();
  const isFocused = useIsFocused();
  // The setup steps are not checked again once the ride has started, so a lapse cannot lock the mode in the middle.
  const [isRiding, setIsRiding] = useState(false);
  const theme = RIDE_THEMES[themeName];
  const isNight = themeName === 'night';

  // A track is recorded only while this screen is open. Leaving it another way than End keeps what there is.
  useEffect(() => interruptRecording, []);

  useEffect(() => {
    if (isRiding) recordUsageEvent('on_water_started');
  }, [isRiding]);

  return (
    <ThemeContext value={theme}>
      <Stack.Screen options={{ gestureEnabled: !isRiding, autoHideHomeIndicator: isNight }} />
      {isNight && isFocused && <HiddenSystemBars />}
      {themeName === 'sun' && isFocused && <StatusBar style="dark" />}
      <View style={[styles.fill, { backgroundColor: theme.background }]}>
        {isRiding ? (
          <RideScreen />
        ) : (
          <SetupPage>
            <SetupSteps onComplete={() => setIsRiding(true)} />
          </SetupPage>
        )}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
