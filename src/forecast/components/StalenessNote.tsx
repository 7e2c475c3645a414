import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { MAX_FONT_SCALES, Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';

interface StalenessNoteProps {
  message: string | null;
  maxFontScale?: number;
}

/** Gives the age of the data above it. It renders nothing for a null `message`. */
export function StalenessNote({
  message,
  maxFontScale = MAX_FONT_SCALES.body,
}: StalenessNoteProps): ReactElement | null {
  const isLargeText = useIsLargeText();
  if (message === null) return null;
  return (
    <View style={styles.note}>
      {!isLargeText && <Icon name="clock" size={15} color="warning" />}
      <Text weight="semibold" color="warning" maxFontSizeMultiplier={maxFontScale} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
