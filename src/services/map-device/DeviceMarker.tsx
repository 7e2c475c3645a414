import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import type { MarkerProps } from '@/services/map';
import { toLatLng } from './conversions';

/** Time for the native views of a React commit to be mounted and laid out. */
const REDRAW_DELAY_MS = 100;

export function DeviceMarker({
  ref,
  coordinate,
  frame,
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}: MarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const { x, y, width, height } = frame;
  // Apple Maps only ever grows a marker's bounds, and Android reads `zIndex` only when it creates a marker.
  const markerKey = `${width}x${height}@${zIndex}`;

  useImperativeHandle(
    ref,
    () => ({
      setCoordinate: (nextCoordinate) => markerRef.current?.setCoordinates(toLatLng(nextCoordinate)),
    }),
    [],
  );

  // Android shows a bitmap of the children. `tracksViewChanges` would redraw it on every move.
  useEffect(() => {
    const timeoutId = setTimeout(() => markerRef.current?.redraw(), REDRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [children, markerKey]);

  return (
    <Marker
      key={markerKey}
      ref={markerRef}
      coordinate={toLatLng(coordinate)}
      // Google Maps reads `anchor` and Apple Maps reads `centerOffset`.
      anchor={{ x: -x / width, y: -y / height }}
      centerOffset={{ x: x + width / 2, y: y + height / 2 }}
      zIndex={zIndex}
      tracksViewChanges={false}
      onPress={onPress}
    >
      <View
        collapsable={false}
        style={{ width, height }}
        accessible={accessibilityLabel !== undefined}
        accessibilityElementsHidden={accessibilityLabel === undefined}
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        onAccessibilityTap={onPress}
      >
        {children}
      </View>
    </Marker>
  );
}
