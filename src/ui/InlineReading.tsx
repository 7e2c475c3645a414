import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** Keeps a secondary reading smaller than the figure that it accompanies. */
const MAX_FONT_SCALE = 1.5;

interface InlineReadingProps {
  icon: ReactNode;
  /** `null` while loading. */
  text: string | null;
}

/** A short value beside its icon. */
export function InlineReading({ icon, text }: InlineReadingProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon}
      {text === null ? (
        <Skeleton width={76} height={14} />
      ) : (
        <Text color="labelSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 20, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
