import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Stepper } from '@/alerts/components/Stepper';
import { updateSpot } from '@/spots/hooks/useSpots';
import { MAX_TRAVEL_MINUTES, type Spot } from '@/spots/spot';
import { formatDuration, MINUTE_MS } from '@/time/durations';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const STEP_MINUTES = 5;
const INITIAL_TRAVEL_MINUTES = 20;

export function TravelTimeRow({ spot }: { spot: Spot }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const { travelMinutes } = spot;
  return (
    <>
      <ListRow
        icon="clock"
        title="Time to get there"
        value={travelMinutes === null ? 'Not set' : formatDuration(travelMinutes * MINUTE_MS)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <TravelTimeSheet spot={spot} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function TravelTimeSheet({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const [minutes, setMinutes] = useState(spot.travelMinutes ?? INITIAL_TRAVEL_MINUTES);

  function saveTravelMinutes(travelMinutes: number | null): void {
    updateSpot(spot.id, { travelMinutes });
    onClose();
  }

  return (
    <Sheet title="Time to get there" onClose={onClose}>
      <Text color="labelSecondary">
        From your door until you’re ready in the water. We’ll show when to leave for the best wakes you can
        still reach.
      </Text>
      <Card style={styles.stepperCard}>
        <Stepper
          label="the travel time"
          value={minutes}
          valueText={formatDuration(minutes * MINUTE_MS)}
          min={STEP_MINUTES}
          max={MAX_TRAVEL_MINUTES}
          step={STEP_MINUTES}
          onChange={setMinutes}
        />
      </Card>
      <Button label="Save" onPress={() => saveTravelMinutes(minutes)} />
      {spot.travelMinutes !== null && (
        <Button variant="plain" label="Remove" onPress={() => saveTravelMinutes(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepperCard: { alignItems: 'center' },
});
