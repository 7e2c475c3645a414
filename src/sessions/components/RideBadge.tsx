import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';

export function RideBadge({ rodeIt, verified }: { rodeIt: boolean; verified: boolean }): ReactElement {
  const theme = useTheme();
  const color = verified ? 'accent' : 'label';
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: verified ? applyOpacity(theme.accent, 0.14) : theme.surfaceRaised },
      ]}
    >
      <Icon name={rodeIt ? 'checkCircle' : 'circle'} size={16} color={color} />
      <Text variant="caption" color={color}>
        {verified ? 'Verified' : 'Rode it'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 36,
    paddingHorizontal: 11,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
});
