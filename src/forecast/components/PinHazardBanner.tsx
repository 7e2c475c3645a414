import type { ReactElement } from 'react';
import type { Outlook } from '@/forecast/outlook';
import { Banner } from '@/ui/Banner';

const MESSAGES = {
  lane: 'This pin is in a shipping lane',
  ferryRoute: 'This pin is on a ferry’s track',
  standOff: 'A ship passes too close to this pin',
};

/** Renders for a pin inside a lane or a hull's stand-off zone. */
export function PinHazardBanner({ outlook }: { outlook: Outlook }): ReactElement | null {
  const hasUnsafePass = [...outlook.dueWakes, ...outlook.unsizedShips].some(({ isUnsafe }) => isUnsafe);
  const hazard = outlook.pinHazard ?? (hasUnsafePass ? 'standOff' : null);
  return hazard && <Banner icon="warning" color="danger" message={MESSAGES[hazard]} />;
}
