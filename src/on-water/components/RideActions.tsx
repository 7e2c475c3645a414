import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeOnWater } from '../close-on-water';
import { toggleNightMode, usePlotterSettings } from '../hooks/usePlotterSettings';
import { RideButton } from './RideButton';

export function RideActions(): ReactElement {
  const { isNight } = usePlotterSettings();
  return (
    <View style={styles.row}>
      <RideButton icon="close" label="Close on-water mode" text="Close" onPress={closeOnWater} />
      <RideButton
        icon="moon"
        label="Night mode"
        role="switch"
        aria-checked={isNight}
        onPress={toggleNightMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
});
