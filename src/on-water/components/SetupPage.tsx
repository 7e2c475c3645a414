import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setThemeName, usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { leaveScreen } from '@/ui/leave-screen';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { usePageStyle } from '@/ui/usePageStyle';
import { MAX_RIDE_FONT_SCALE } from './ride-metrics';

/** A page before the plotter. It draws its own header, because the platform's cannot be made all red. */
export function SetupPage({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isNight = usePlotterSettings().themeName === 'night';
  return (
    <ScrollView style={{ marginTop: insets.top }} contentContainerStyle={usePageStyle()}>
      <View style={styles.header}>
        <RoundButton icon="close" label="Close on-water mode" onPress={() => leaveScreen('/')} />
        <Text
          variant="row"
          weight="bold"
          align="center"
          maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE}
          style={styles.title}
        >
          On the water
        </Text>
        <RoundButton
          icon="moon"
          label="Night mode"
          role="switch"
          aria-checked={isNight}
          onPress={() => setThemeName(isNight ? 'dark' : 'night')}
        />
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1 },
});
