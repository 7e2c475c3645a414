import { type Href, router } from 'expo-router';

/** Returns to the previous screen. A screen opened by a link or a notification has none, and goes to `fallback`. */
export function leaveScreen(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
