import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChartMap } from '@/chart/components/ChartMap';
import { useChart } from '@/chart/hooks/useChart';
import type { Coordinate } from '@/geometry/coordinates';
import { createDraftPin, type DraftPin, parsePinParameters } from '@/new-spot/draft-pin';
import { useServices } from '@/services/services';
import { useSelectedSpot } from '@/spots/hooks/useSpots';
import { Banner } from '@/ui/Banner';
import { MAX_CONTENT_WIDTH } from '@/ui/metrics';
import { PinPreview } from './PinPreview';
import { PinSearch } from './PinSearch';

const PREVIEW_HEIGHT_SHARE = 0.5;
const SEARCH_AREA_HEIGHT = 120;
const OVERLAY_MARGIN = 12;

export function NewSpotScreen(): ReactElement {
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const previewHeight = useWindowDimensions().height * PREVIEW_HEIGHT_SHARE;
  const selectedSpot = useSelectedSpot();
  const [pin, setPin] = useState(parsePinParameters(useLocalSearchParams()));
  const [isSearching, setIsSearching] = useState(pin === null);
  const isPreviewing = pin !== null && !isSearching;
  const chart = useChart({
    center: pin ?? selectedSpot,
    insets: { top: insets.top + SEARCH_AREA_HEIGHT, bottom: pin ? previewHeight : 0 },
  });

  function previewPin(nextPin: DraftPin): void {
    setPin(nextPin);
    setIsSearching(false);
  }

  function dropPin(coordinate: Coordinate): void {
    Keyboard.dismiss();
    haptics.playEffect('impact');
    previewPin(createDraftPin(coordinate, 'pin'));
  }

  const margins = {
    paddingTop: insets.top + OVERLAY_MARGIN,
    paddingHorizontal: Math.max(insets.left, insets.right) + OVERLAY_MARGIN,
  };
  return (
    <View style={styles.screen}>
      <ChartMap
        chart={chart}
        pins={pin ? [{ id: 'draft', lat: pin.lat, lon: pin.lon, name: '', badge: '+' }] : []}
        obstacles={[{ x: 0, y: 0, width: Infinity, height: insets.top + SEARCH_AREA_HEIGHT }]}
        onLongPress={dropPin}
      />
      <KeyboardAvoidingView behavior="padding" enabled={isSearching} style={styles.overlay}>
        <View style={[styles.search, margins]}>
          <PinSearch
            near={chart.viewport?.center}
            isSearching={isSearching}
            onSearchStart={() => setIsSearching(true)}
            onPinFound={previewPin}
          />
        </View>
        {isPreviewing ? (
          <PinPreview pin={pin} maxHeight={previewHeight} />
        ) : (
          <View style={[styles.hint, { marginBottom: insets.bottom + OVERLAY_MARGIN }]}>
            <Banner icon="pin" color="labelSecondary" message="Or press and hold on the water" />
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  search: {
    // Long guidance on a small phone extends over the preview.
    zIndex: 1,
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 10,
    paddingBottom: OVERLAY_MARGIN,
    pointerEvents: 'box-none',
  },
  hint: { alignSelf: 'center', paddingHorizontal: OVERLAY_MARGIN, pointerEvents: 'none' },
});
