import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { setShipMuted } from '@/alerts/alert-changes';
import { useMutedShips } from '@/alerts/hooks/useAlerts';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { formatVesselName } from '@/vessels/vessel-labels';

export function MutedShipList(): ReactElement {
  const { haptics } = useServices();
  const ships = useMutedShips();
  if (ships.length === 0) {
    return (
      <Card>
        <Text color="labelSecondary">
          None. Mute a ship from its card or from an alert, and it stays quiet at all your spots.
        </Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {ships.map((ship) => (
        <ListRow
          key={ship.mmsi}
          title={formatVesselName(ship.name)}
          trailing={
            <Button
              isCompact
              variant="plain"
              label="Unmute"
              aria-label={`Unmute ${formatVesselName(ship.name)}`}
              style={styles.unmute}
              onPress={() => {
                haptics.playEffect('selection');
                setShipMuted(ship, false);
              }}
            />
          }
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding.
  unmute: { marginVertical: -8, marginRight: -16 },
});
