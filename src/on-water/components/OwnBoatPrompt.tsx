import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OnWaterVessel } from '@/on-water/types';
import { setOwnBoat } from '@/safety/own-boat';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { Text } from '@/ui/Text';
import { formatVesselName } from '@/vessels/vessel-labels';
import { MAX_RIDE_FONT_SCALE } from './ride-metrics';
import { RideButton } from './RideButton';

/** Lets a rider whose boat has a transponder stop the warnings about it. */
export function OwnBoatPrompt({ vessel }: { vessel: OnWaterVessel }): ReactElement {
  const name = formatVesselName(vessel.name, vessel.type);
  return (
    <FloatingSurface style={styles.card}>
      <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={MAX_RIDE_FONT_SCALE} style={styles.name}>
        {name}
      </Text>
      <RideButton
        label="This is my boat"
        text="This is my boat"
        onPress={() => setOwnBoat({ mmsi: vessel.mmsi, name })}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6, paddingLeft: 16, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});
