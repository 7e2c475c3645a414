import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useStackOptions } from '@/ui/useStackOptions';

// Spot detail opens within both tabs, so that Back returns to the one that it was opened from.
export const unstable_settings = { anchor: 'index', spots: { anchor: 'spots/index' } };

export default function TabStackLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
