import { usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { ignoreSecondTap, useShieldRequestCount } from '@/ui/second-tap';
import { TapShield } from '@/ui/TapShield';

/** Absorbs the second tap of a double tap whose first tap changed the screen or removed its control. */
export function SecondTapGuard(): ReactElement | null {
  const pathname = usePathname();
  const requestCount = useShieldRequestCount();
  useEffect(() => ignoreSecondTap(), [pathname]);
  return requestCount > 0 ? <TapShield key={requestCount} /> : null;
}
