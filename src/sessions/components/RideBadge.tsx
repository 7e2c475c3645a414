import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';

export function RideBadge({ rodeIt, verified }: { rodeIt: boolean; verified: boolean }): ReactElement {
  const theme = useTheme();
  const color = verified ? 'accent' : 'label';
  const unverifiedBackground = rodeIt ? applyOpacity(theme.coastline, 0.7) : theme.surfaceRaised;
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: verified ? applyOpacity(theme.accent, 0.14) : unverifiedBackground },
      ]}
    >
      {/* The key remounts the icon, so that it animates on each change of state but not on the first render. */}
      <LayoutAnimationConfig skipEntering>
        <Animated.View key={`${rodeIt}-${verified}`} entering={ZoomIn}>
          <Icon name={rodeIt ? 'checkCircle' : 'circle'} size={16} color={color} />
        </Animated.View>
      </LayoutAnimationConfig>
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
