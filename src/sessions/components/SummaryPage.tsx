import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { leaveScreen } from '@/ui/leave-screen';
import { MIN_TOUCH_SIZE, PAGE_MARGIN } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { usePageStyle } from '@/ui/usePageStyle';
import { TrackMap, type TrackShapes } from './TrackMap';

const MAP_HEIGHT_RATIO = 0.36;
const BAR_PADDING = 8;
const BAR_FADE_DURATION_MS = 150;
/** The bar has a fixed height, and the page repeats its title at full size. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface SummaryPageProps {
  /** Shown in the bar once the map has scrolled away. */
  title?: string;
  track?: TrackShapes;
  children: ReactNode;
}

/** The frame of every summary state: the map across the top, the page under it and a back button over both. */
export function SummaryPage({ title, track, children }: SummaryPageProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const pageStyle = usePageStyle();
  const { width, height } = useWindowDimensions();
  const mapSize = { width, height: Math.round(height * MAP_HEIGHT_RATIO) + insets.top };
  const barHeight = insets.top + MIN_TOUCH_SIZE + 2 * BAR_PADDING;
  // The bar turns opaque before text can scroll under the back button.
  const [isPastMap, setIsPastMap] = useState(false);

  return (
    <View style={styles.fill}>
      <ScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsPastMap(nativeEvent.contentOffset.y > mapSize.height - barHeight)}
      >
        {track && (
          <View
            accessible
            role="img"
            aria-label="Map of the track"
            style={[mapSize, { backgroundColor: theme.water }]}
          >
            <TrackMap {...track} size={mapSize} topInset={insets.top} />
          </View>
        )}
        <View style={[pageStyle, styles.page]}>{children}</View>
      </ScrollView>
      {isPastMap && (
        <Animated.View
          entering={FadeIn.duration(BAR_FADE_DURATION_MS)}
          style={[
            styles.bar,
            {
              height: barHeight,
              paddingTop: insets.top,
              backgroundColor: theme.background,
              borderColor: theme.separator,
            },
          ]}
        >
          <Text
            aria-hidden
            variant="row"
            weight="bold"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
        </Animated.View>
      )}
      <View style={[styles.back, { top: insets.top + BAR_PADDING, left: insets.left + PAGE_MARGIN }]}>
        <RoundButton variant="floating" icon="chevronLeft" label="Back" onPress={() => leaveScreen('/log')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  page: { paddingTop: 12 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: PAGE_MARGIN + MIN_TOUCH_SIZE + BAR_PADDING,
    justifyContent: 'center',
    borderBottomWidth: 1,
  },
  back: { position: 'absolute' },
});
