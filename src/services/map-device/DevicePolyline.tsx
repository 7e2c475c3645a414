import type { ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { PolylineProps } from '@/services/map';
import { toLatLng } from './conversions';

export function DevicePolyline({ coordinates, color, width, dashPattern }: PolylineProps): ReactElement {
  // Android takes the width in points but the dash pattern in pixels, and turns round-capped dashes into dots.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="butt"
      lineJoin="round"
      lineDashPattern={dashPattern?.map((length) => length * dashScale)}
    />
  );
}
