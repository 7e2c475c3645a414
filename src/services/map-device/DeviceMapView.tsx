import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import type { MapViewProps } from '@/services/map';
import { useTheme } from '@/ui/theme';
import { toBounds, toRegion } from './conversions';
import { createGoogleMapStyle } from './google-map-style';

const CAMERA_ANIMATION_MS = 450;

export function DeviceMapView({
  ref,
  initialBounds,
  isInteractive,
  size,
  coveredLeftWidth,
  onBoundsChange,
  onLongPress,
  children,
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const paddedShare = coveredLeftWidth / size.width;

  useImperativeHandle(
    ref,
    () => ({
      fitBounds(bounds, { isAnimated }) {
        mapRef.current?.animateToRegion(toRegion(bounds, paddedShare), isAnimated ? CAMERA_ANIMATION_MS : 0);
      },
    }),
    [paddedShare],
  );

  return (
    <MapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(initialBounds, paddedShare)}
      mapPadding={coveredLeftWidth > 0 ? { top: 0, right: 0, bottom: 0, left: coveredLeftWidth } : undefined}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      userInterfaceStyle="dark"
      customMapStyle={createGoogleMapStyle(theme)}
      loadingBackgroundColor={theme.water}
      // Markers draw their own heading, which is true only on a flat, north-up map.
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      showsPointsOfInterests={false}
      onRegionChangeComplete={(region) => onBoundsChange(toBounds(region, paddedShare))}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {children}
    </MapView>
  );
}
