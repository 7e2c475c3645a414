import type { ReactElement } from 'react';
import { useAlertStatus } from '@/alerts/hooks/useAlertStatus';
import { usePredictions } from '@/forecast/hooks/usePredictions';
import type { Spot } from '@/spots/spot';
import { ListRow } from '@/ui/ListRow';

export function AlertStatusRow({ spot, onPress }: { spot: Spot; onPress: () => void }): ReactElement {
  const { label } = useAlertStatus(spot.id, usePredictions(spot).feedState);
  return <ListRow icon="bell" title="Alerts" value={label} onPress={onPress} />;
}
