import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_OVERLAY_FONT_SCALE } from '@/map/overlay-text';
import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Text } from '@/ui/Text';

/** Takes the headline's place until a spot is saved. */
export function FirstRunCard(): ReactElement {
  return (
    <FloatingSurface style={styles.card}>
      <Text role="heading" variant="heading">
        Where do you ride?
      </Text>
      <Text color="labelSecondary" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        Search for your beach, or touch and hold the water, to see when the next wake gets there.
      </Text>
      <Button
        icon="search"
        label="Find a spot"
        onPress={() => router.push('/new-spot')}
        style={styles.button}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 4 },
  button: { marginTop: 10 },
});
