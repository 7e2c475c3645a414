import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Chart } from '@/chart/hooks/useChart';
import { HeadlineCard } from '@/forecast/components/HeadlineCard';
import type { Insets } from '@/map/projection';
import { RatingPromptCard } from '@/ratings/components/RatingPromptCard';
import type { Rect } from '@/services/map';
import { InterruptedRecordingCard } from '@/sessions/components/InterruptedRecordingCard';
import type { Spot } from '@/spots/spot';
import { useTideDescription } from '@/tides/hooks/useTides';
import { CHART_MARGIN } from './ChartControls';
import { FirstRunCard } from './FirstRunCard';
import { TrafficBanner } from './TrafficBanner';

const MAX_CARD_WIDTH = 420;
const USUAL_HEADLINE_HEIGHT = 170;

/** Returns the edge that the cards usually cover: the top, or the left on a wide screen. */
export function useCardInsets(): Partial<Insets> {
  const safeArea = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return width > height
    ? { left: safeArea.left + MAX_CARD_WIDTH }
    : { top: safeArea.top + USUAL_HEADLINE_HEIGHT };
}

function SpotHeadline({ spot }: { spot: Spot }): ReactElement {
  return <HeadlineCard spot={spot} detail={useTideDescription(spot)} />;
}

interface ChartCardsProps {
  spot: Spot | undefined;
  chart: Chart;
  onRectChange: (rect: Rect) => void;
}

/** The headline and whatever needs saying under it. */
export function ChartCards({
  spot,
  chart: { traffic, viewport },
  onRectChange,
}: ChartCardsProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  return (
    <View
      style={[styles.cards, { top: safeArea.top, left: safeArea.left }]}
      onLayout={({ nativeEvent: { layout } }) =>
        onRectChange({ x: layout.x, y: layout.y, width: layout.width, height: layout.height })
      }
    >
      {spot ? <SpotHeadline spot={spot} /> : <FirstRunCard />}
      {viewport && <TrafficBanner traffic={traffic} coordinate={viewport.center} />}
      <InterruptedRecordingCard />
      <RatingPromptCard />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CARD_WIDTH + 2 * CHART_MARGIN,
    paddingTop: CHART_MARGIN,
    paddingHorizontal: CHART_MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
