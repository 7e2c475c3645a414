import type { MapComponents } from '@/services/map';
import { BrowserMapView } from './BrowserMapView';
import { BrowserMarker } from './BrowserMarker';
import { BrowserPolyline } from './BrowserPolyline';

/** Stands in for react-native-maps, which cannot be imported in a browser. It draws the server's shoreline. */
export const browserMap: MapComponents = {
  MapView: BrowserMapView,
  Marker: BrowserMarker,
  Polyline: BrowserPolyline,
};
