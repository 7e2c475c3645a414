import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '@/ui/theme';

/** Colors Google Maps like the chart. Apple Maps cannot be styled and uses its dark appearance. */
export function createGoogleMapStyle(theme: Theme): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: theme.land }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: theme.labelSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: theme.background }] },
    { featureType: 'administrative', elementType: 'geometry', stylers: [{ visibility: 'off' }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: theme.surfaceRaised }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: theme.water }] },
  ];
}
