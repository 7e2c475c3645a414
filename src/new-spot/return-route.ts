import { type Href, useLocalSearchParams } from 'expo-router';

export const NEW_SPOT_FOR_DISPLAY_HREF: Href = { pathname: '/new-spot', params: { returnTo: 'display' } };

/** Returns the screen that New pin goes to after a save. */
export function useReturnRoute(): Href {
  return useLocalSearchParams().returnTo === 'display' ? '/display' : '/';
}
