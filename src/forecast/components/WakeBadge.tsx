import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Prediction, UnsizedShip } from '@/forecast/prediction';
import { Icon } from '@/ui/Icon';
import { RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';
import { BADGE_SIZE, QualityBadge } from './QualityBadge';

/** A wake's quality, or the reason why it has none. */
export function WakeBadge({ wake }: { wake: Prediction | UnsizedShip }): ReactElement {
  const theme = useTheme();
  if ('quality' in wake && !wake.isUnsafe) {
    return <QualityBadge quality={wake.quality} isDimmed={wake.filterReason !== null} />;
  }
  const backgroundColor = applyOpacity(theme[wake.isUnsafe ? 'danger' : 'labelSecondary'], 0.15);
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }]}>
      {wake.isUnsafe ? (
        <Icon name="warning" color="danger" />
      ) : (
        <Text variant="heading" color="labelSecondary" allowFontScaling={false}>
          ?
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
