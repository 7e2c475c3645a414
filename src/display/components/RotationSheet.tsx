import type { ReactElement } from 'react';
import { setSpotInRotation, useRotationSpotIds } from '@/display/hooks/useDisplay';
import { ROTATION_INTERVAL_MS } from '@/display/hooks/useSpotRotation';
import { useSpots } from '@/spots/hooks/useSpots';
import { SECOND_MS } from '@/time/durations';
import { ListGroup } from '@/ui/ListGroup';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

export function RotationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const spots = useSpots();
  const rotationSpotIds = useRotationSpotIds();
  return (
    <Sheet title="Rotate spots" onClose={onClose}>
      <Text color="labelSecondary">
        Turn on two or more, and the board shows each for {ROTATION_INTERVAL_MS / SECOND_MS} seconds.
      </Text>
      <ListGroup>
        {spots.map(({ id, name }) => (
          <SwitchRow
            key={id}
            title={name}
            value={rotationSpotIds.includes(id)}
            onValueChange={(isIncluded) => setSpotInRotation(id, isIncluded)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
