import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useServices } from '@/services/services';
import { markSwipe } from '@/spot-list/last-swipe';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

const ACTION_WIDTH = 96;
const MAX_ACTION_FONT_SCALE = 1.5;

function renderAction(): ReactElement {
  return (
    <View aria-hidden style={styles.action}>
      <Icon name="bell" size={26} color="accent" />
      <Text weight="semibold" color="accent" maxFontSizeMultiplier={MAX_ACTION_FONT_SCALE}>
        Alerts
      </Text>
    </View>
  );
}

/** Opens a spot's alert settings when its card is swiped either way. */
export function SwipeToAlerts({ spotId, children }: { spotId: string; children: ReactNode }): ReactElement {
  const { haptics } = useServices();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function openAlerts(): void {
    markSwipe();
    haptics.playEffect('impact');
    swipeableRef.current?.close();
    router.push(`/alerts/${spotId}`);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderLeftActions={renderAction}
      renderRightActions={renderAction}
      onSwipeableWillOpen={openAlerts}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 4 },
});
