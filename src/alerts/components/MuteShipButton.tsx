import type { ReactElement } from 'react';
import { setShipMuted } from '@/alerts/alert-changes';
import type { MutedShip } from '@/alerts/alerts-state';
import { useMutedShips } from '@/alerts/hooks/useAlerts';
import { useServices } from '@/services/services';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { Button } from '@/ui/Button';

/** Renders nothing for a rider with no plan, who gets no alerts to mute. */
export function MuteShipButton({ mmsi, name }: MutedShip): ReactElement | null {
  const { haptics } = useServices();
  const { isSubscribed } = useSubscription();
  const isMuted = useMutedShips().some((ship) => ship.mmsi === mmsi);
  if (!isSubscribed) return null;
  return (
    <Button
      variant="secondary"
      icon={isMuted ? 'bell' : 'bellOff'}
      label={isMuted ? 'Unmute this ship' : 'Mute alerts for this ship'}
      onPress={() => {
        haptics.playEffect('selection');
        setShipMuted({ mmsi, name }, !isMuted);
      }}
    />
  );
}
