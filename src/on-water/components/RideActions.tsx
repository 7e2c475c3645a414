import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toggleNightMode, usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { useServices } from '@/services/services';
import { useRecording } from '@/sessions/hooks/useRecording';
import { leaveScreen } from '@/ui/leave-screen';
import { RecordButton } from './RecordButton';
import { RideButton } from './RideButton';

export function RideActions(): ReactElement {
  const { haptics } = useServices();
  const { isNight } = usePlotterSettings();
  const { status } = useRecording();
  return (
    <View style={styles.row}>
      {/* While recording, End is the way out. */}
      {status !== 'recording' && (
        <RideButton icon="close" label="Close on-water mode" onPress={() => leaveScreen('/')} />
      )}
      <RecordButton />
      <RideButton
        icon="moon"
        label="Night mode"
        role="switch"
        aria-checked={isNight}
        onPress={() => {
          haptics.playEffect('selection');
          toggleNightMode();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
});
