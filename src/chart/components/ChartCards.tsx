import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Chart } from '@/chart/hooks/useChart';
import { HeadlineCard } from '@/forecast/components/HeadlineCard';
import { MAX_OVERLAY_FONT_SCALE } from '@/map/overlay-text';
import type { Insets } from '@/map/projection';
import { LeaveByBand } from '@/planning/components/LeaveByBand';
import { RatingPromptCard } from '@/ratings/components/RatingPromptCard';
import type { Rect } from '@/services/map';
import { InterruptedRecordingCard } from '@/sessions/components/InterruptedRecordingCard';
import type { Spot } from '@/spots/spot';
import { useTideDescription } from '@/tides/hooks/useTides';
import { RADII } from '@/ui/metrics';
import { CHART_MARGIN, getHeightAboveControls } from './ChartControls';
import { FirstRunCard } from './FirstRunCard';
import { TrafficBanner } from './TrafficBanner';

const MAX_CARD_WIDTH = 420;
const USUAL_HEADLINE_HEIGHT = 192;
/** Keeps the scroll view from cutting off the last card's shadow. */
const SHADOW_HEIGHT = 20;

/** Returns the edge that the cards usually cover: the top, or the left on a wide screen. */
export function useCardInsets(): Partial<Insets> {
  const safeArea = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  return width > height
    ? { left: safeArea.left + MAX_CARD_WIDTH }
    : { top: safeArea.top + USUAL_HEADLINE_HEIGHT * Math.min(fontScale, MAX_OVERLAY_FONT_SCALE) };
}

function SpotHeadline({ spot }: { spot: Spot }): ReactElement {
  return (
    <HeadlineCard
      spot={spot}
      detail={useTideDescription(spot)}
      footer={<LeaveByBand isCompact spot={spot} />}
    />
  );
}

interface ChartCardsProps {
  spot: Spot | undefined;
  chart: Chart;
  onRectChange: (rect: Rect) => void;
}

/** The headline and whatever needs saying under it. They scroll when they would reach the controls, as with large text. */
export function ChartCards({
  spot,
  chart: { traffic, viewport },
  onRectChange,
}: ChartCardsProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState(0);
  const maxHeight = viewport ? getHeightAboveControls(viewport) - safeArea.top : undefined;
  const isOverflowing = maxHeight !== undefined && contentHeight > maxHeight;
  return (
    <View
      style={[styles.frame, styles.touchTransparent, { top: safeArea.top, left: safeArea.left, maxHeight }]}
      onLayout={({ nativeEvent: { layout } }) =>
        onRectChange({ x: layout.x, y: layout.y, width: layout.width, height: layout.height - SHADOW_HEIGHT })
      }
    >
      <ScrollView
        testID="chart-cards"
        scrollEnabled={isOverflowing}
        persistentScrollbar
        indicatorStyle="white"
        style={isOverflowing ? styles.scrolling : styles.touchTransparent}
        contentContainerStyle={[styles.cards, !isOverflowing && [styles.inset, styles.touchTransparent]]}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {spot ? <SpotHeadline spot={spot} /> : <FirstRunCard />}
        {viewport && <TrafficBanner traffic={traffic} spot={spot} viewCenter={viewport.center} />}
        <InterruptedRecordingCard />
        <RatingPromptCard />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: '100%', maxWidth: MAX_CARD_WIDTH + 2 * CHART_MARGIN },
  cards: { paddingTop: CHART_MARGIN, paddingBottom: SHADOW_HEIGHT, gap: 8 },
  // The chart beside and between the cards stays usable.
  touchTransparent: { pointerEvents: 'box-none' },
  inset: { paddingHorizontal: CHART_MARGIN },
  // The edge that cuts a card is rounded as the card is.
  scrolling: { marginHorizontal: CHART_MARGIN, marginBottom: 8, borderRadius: RADII.floatingCard },
});
