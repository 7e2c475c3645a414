import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { formatCoordinate } from '@/geometry/coordinates';
import { useServices } from '@/services/services';
import { keepSpots, useOverflowSpots, useSpots } from '@/spots/hooks/useSpots';
import { MAX_SPOT_COUNT, type Spot } from '@/spots/spot';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { leaveScreen } from '@/ui/leave-screen';
import { ListGroup } from '@/ui/ListGroup';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { useAnnouncement } from '@/ui/useAnnouncement';

export function ChooseSpotsScreen(): ReactElement {
  const { dialogs } = useServices();
  const savedSpots = useSpots();
  const overflowSpots = useOverflowSpots();
  // Only the user's toggles are state, so a spot that syncs in while the screen is open is kept by default.
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const keptIds = [
    ...savedSpots.filter(({ id }) => !toggledIds.includes(id)),
    ...overflowSpots.filter(({ id }) => toggledIds.includes(id)),
  ].map(({ id }) => id);
  const excessCount = keptIds.length - MAX_SPOT_COUNT;
  const status =
    excessCount > 0 ? `Turn off ${excessCount} more` : `Keeping ${keptIds.length} of ${MAX_SPOT_COUNT}`;
  useAnnouncement(overflowSpots.length > 0 ? status : undefined);

  async function confirmChoice(): Promise<void> {
    const deletedSpots = [...savedSpots, ...overflowSpots].filter(({ id }) => !keptIds.includes(id));
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete the other spots?',
      message: deletedSpots.map(({ name }) => name).join(', '),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    keepSpots(keptIds);
    leaveScreen('/settings');
  }

  const renderRow = (spot: Spot): ReactElement => (
    <SwitchRow
      key={spot.id}
      title={spot.name}
      subtitle={formatCoordinate(spot)}
      value={keptIds.includes(spot.id)}
      onValueChange={() => setToggledIds(xor(toggledIds, [spot.id]))}
    />
  );

  if (overflowSpots.length === 0) {
    return (
      <Screen title="Choose spots">
        <EmptyState
          icon="checkCircle"
          title="All your spots fit"
          message="There is nothing left to choose."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Choose spots"
      headerRight={
        <Button isCompact variant="plain" label="Done" disabled={excessCount > 0} onPress={confirmChoice} />
      }
    >
      <Text variant="heading" color={excessCount > 0 ? 'warning' : 'label'}>
        {status}
      </Text>
      <Text color="labelSecondary">
        This device and your account have {savedSpots.length + overflowSpots.length} spots between them, and
        there is room for {MAX_SPOT_COUNT}. Nothing is deleted until you choose.
      </Text>
      <Section title="Only on this device">
        <ListGroup>{overflowSpots.map(renderRow)}</ListGroup>
      </Section>
      <Section title="In your account">
        <ListGroup>{savedSpots.map(renderRow)}</ListGroup>
      </Section>
    </Screen>
  );
}
