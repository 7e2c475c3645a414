import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { RideState } from '@/on-water/ride/ride-monitor';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { MIN_TALL_SCREEN_HEIGHT } from './ride-metrics';
import { RideActions } from './RideActions';
import { RideOptions } from './RideOptions';
import { WakeList } from './WakeList';

/** The options replace the wakes inside the panel, because a sheet could cover a warning. */
export function RidePanel({ ride, onEnd }: { ride: RideState; onEnd: () => void }): ReactElement {
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const { width, height } = useWindowDimensions();
  const { zoneWarning, dataWarnings, cautions } = ride.warnings;
  const hasBanner = zoneWarning !== null || dataWarnings.length + cautions.length > 0;
  const isCompact = hasBanner && height > width && height < MIN_TALL_SCREEN_HEIGHT;
  return (
    <FloatingSurface style={styles.panel}>
      {areOptionsOpen ? <RideOptions /> : <WakeList ride={ride} isCompact={isCompact} />}
      <RideActions
        areOptionsOpen={areOptionsOpen}
        onToggleOptions={() => setAreOptionsOpen(!areOptionsOpen)}
        onEnd={onEnd}
      />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 14, gap: 8 },
});
