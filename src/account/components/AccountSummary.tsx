import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';

const AVATAR_SIZE = 52;

export function AccountSummary({ handle, subtitle }: { handle: string; subtitle: string }): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.avatar, { backgroundColor: applyOpacity(theme.accent, 0.16) }]}>
        <Text variant="heading" color="accent">
          {handle.charAt(0).toUpperCase()}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.6}>
          {handle}
        </Text>
        <Text color="labelSecondary">{subtitle}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: AVATAR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
