import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Board, selectBoard } from '@/display/hooks/useDisplay';
import { MAX_OVERLAY_FONT_SCALE } from '@/map/overlay-text';
import type { Spot } from '@/spots/spot';
import { SECOND_MS } from '@/time/durations';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { PAGE_MARGIN } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { SpotControls } from './SpotControls';

const AUTO_HIDE_MS = 12 * SECOND_MS;
const MAX_PANEL_WIDTH = 420;

const BOARD_OPTIONS: { value: Board; label: string }[] = [
  { value: 'combined', label: 'All' },
  { value: 'boat', label: 'Boat' },
  { value: 'tide', label: 'Tide' },
  { value: 'wind', label: 'Wind' },
];

interface DisplayControlsProps {
  selectedSpot: Spot;
  board: Board;
  onExit: () => void;
}

/** The panel that a tap anywhere shows or hides. It hides itself, so that a wall display needs no tidying. */
export function DisplayControls({ selectedSpot, board, onExit }: DisplayControlsProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(true);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isShown ? 1 : 0) }));

  // A new choice restarts the timeout.
  useEffect(() => {
    if (!isShown) return;
    const timeoutId = setTimeout(() => setIsShown(false), AUTO_HIDE_MS);
    return () => clearTimeout(timeoutId);
  }, [isShown, board, selectedSpot.id]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={isShown ? 'Hide display controls' : 'Show display controls'}
        onPress={() => setIsShown(!isShown)}
        style={StyleSheet.absoluteFill}
      />
      {/* Hidden and not unmounted, so that the timeout does not close an open sheet. */}
      <Animated.View
        aria-hidden={!isShown}
        style={[
          styles.anchor,
          { bottom: safeArea.bottom + PAGE_MARGIN },
          !isShown && styles.hidden,
          fadeStyle,
        ]}
      >
        <FloatingSurface style={styles.panel}>
          <View style={styles.topLine}>
            <SpotControls selectedSpot={selectedSpot} />
            <RoundButton icon="close" label="Exit display mode" onPress={onExit} />
          </View>
          <SegmentedControl label="Board" options={BOARD_OPTIONS} value={board} onChange={selectBoard} />
          <Text
            variant="footnote"
            color="labelSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          >
            Tap the screen to bring these back.
          </Text>
        </FloatingSurface>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    paddingHorizontal: 8,
  },
  hidden: { pointerEvents: 'none' },
  panel: { padding: 12, gap: 10 },
  topLine: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
});
