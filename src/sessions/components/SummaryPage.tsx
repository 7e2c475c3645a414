import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { leaveScreen } from '@/account/leave-screen';
import { PAGE_MARGIN } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { applyOpacity, useTheme } from '@/ui/theme';
import { usePageStyle } from '@/ui/usePageStyle';
import { TrackMap, type TrackShapes } from './TrackMap';

const MAP_HEIGHT_RATIO = 0.36;

/** The frame of every summary state: the map across the top, the page under it and a back button over both. */
export function SummaryPage({ track, children }: { track?: TrackShapes; children: ReactNode }): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const pageStyle = usePageStyle();
  const { width, height } = useWindowDimensions();
  const mapSize = { width, height: Math.round(height * MAP_HEIGHT_RATIO) + insets.top };

  return (
    <View style={styles.fill}>
      <ScrollView contentContainerStyle={styles.content}>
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
      <View
        style={[
          styles.statusBar,
          { height: insets.top, backgroundColor: applyOpacity(theme.background, 0.7) },
        ]}
      />
      <View style={[styles.back, { top: insets.top + 8, left: insets.left + PAGE_MARGIN }]}>
        <RoundButton variant="floating" icon="chevronLeft" label="Back" onPress={() => leaveScreen('/log')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  page: { paddingTop: 12 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  back: { position: 'absolute' },
});
