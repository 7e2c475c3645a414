import type { MapComponents } from '@/services/map';
import { DeviceMapView } from './DeviceMapView';
import { DeviceMarker } from './DeviceMarker';
import { DevicePolyline } from './DevicePolyline';

/** Apple Maps on iOS and Google Maps on Android, through react-native-maps. */
export const deviceMap: MapComponents = {
  MapView: DeviceMapView,
  Marker: DeviceMarker,
  Polyline: DevicePolyline,
};
