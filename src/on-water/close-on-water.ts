import { router } from 'expo-router';

/** Opened by a link, the screen has nothing to go back to. */
export function closeOnWater(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
