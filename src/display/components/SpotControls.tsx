import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRotationSpots } from '@/display/hooks/useSpotRotation';
import { NEW_SPOT_FOR_DISPLAY_HREF } from '@/new-spot/return-route';
import { SpotPicker } from '@/spots/components/SpotPicker';
import { useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { Button } from '@/ui/Button';
import { RoundButton } from '@/ui/RoundButton';
import { RotationSheet } from './RotationSheet';

/** Chooses what the board shows: the selected spot, or a rotation. */
export function SpotControls({ selectedSpot }: { selectedSpot: Spot }): ReactElement {
  const canRotate = useSpots().length > 1;
  const rotationSpotCount = useRotationSpots().length;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <View style={styles.row}>
      {rotationSpotCount > 0 ? (
        <Button
          isCompact
          variant="secondary"
          icon="rotate"
          label={`Rotating ${rotationSpotCount} spots`}
          onPress={openSheet}
          style={styles.button}
        />
      ) : (
        <>
          <SpotPicker spot={selectedSpot} variant="pill" newSpotHref={NEW_SPOT_FOR_DISPLAY_HREF} />
          {canRotate && <RoundButton icon="rotate" label="Rotate spots" onPress={openSheet} />}
        </>
      )}
      {isSheetOpen && <RotationSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 8 },
  button: { flexShrink: 1 },
});
