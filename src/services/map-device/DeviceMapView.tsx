import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import type { MapViewProps } from '@/services/map';
import { useTheme } from '@/ui/theme';
import { toBounds, toRegion } from './conversions';
import { createGoogleMapStyle } from './google-map-style';

const CAMERA_ANIMATION_MS = 450;
/**
 * Android detaches a screen that is not focused. On reattachment react-native-maps creates a second Google map
 * without destroying the first, and restores outdated polylines. An unmounted map is destroyed.
 */
const IS_UNMOUNTED_ON_BLUR = Platform.OS === 'android';

export function DeviceMapView({
  ref,
  initialBounds,
  isInteractive,
  size,
  coveredLeftWidth,
  onBoundsChange,
  onLongPress,
  children,
}: MapViewProps): ReactElement | null {
  const theme = useTheme();
  const mapRef = useRef<MapView>(null);
  const isFocused = useIsFocused();
  const [mountBounds, setMountBounds] = useState(initialBounds);
  const paddedShare = coveredLeftWidth / size.width;

  useImperativeHandle(
    ref,
    () => ({
      fitBounds(bounds, { isAnimated }) {
        if (IS_UNMOUNTED_ON_BLUR) setMountBounds(bounds);
        mapRef.current?.animateToRegion(toRegion(bounds, paddedShare), isAnimated ? CAMERA_ANIMATION_MS : 0);
      },
    }),
    [paddedShare],
  );

  function handleRegionChange(region: Region): void {
    const bounds = toBounds(region, paddedShare);
    if (IS_UNMOUNTED_ON_BLUR) setMountBounds(bounds);
    onBoundsChange(bounds);
  }

  if (IS_UNMOUNTED_ON_BLUR && !isFocused) return null;

  return (
    <MapView
      ref={mapRef}
      testID="map"
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(mountBounds, paddedShare)}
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
      onRegionChangeComplete={handleRegionChange}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {children}
    </MapView>
  );
}
