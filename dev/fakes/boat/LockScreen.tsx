import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { phoneLockState, setPhoneLocked } from './phone-lock';

/** Covers the app while the simulated phone is locked, and lists what the rider hears. */
export function LockScreen(): ReactElement | null {
  const { isLocked, outputs } = useSnapshot(phoneLockState);
  if (!isLocked) return null;
  return (
    <View role="region" aria-label="Lock screen" style={[StyleSheet.absoluteFill, styles.screen]}>
      <Icon name="lock" size={40} />
      <Text variant="heading">Phone locked</Text>
      <Text color="labelSecondary" align="center">
        The app’s screens and timers have stopped. Fixes go on.
      </Text>
      <View style={styles.outputs}>
        {outputs.map((output, index) => (
          <Text key={index} variant="row" align="center">
            {output}
          </Text>
        ))}
      </View>
      <Button label="Unlock" variant="secondary" onPress={() => setPhoneLocked(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    backgroundColor: '#000000',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 12,
  },
  outputs: { minHeight: 240, justifyContent: 'center', gap: 8 },
});
