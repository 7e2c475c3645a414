import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import type { Spot } from '@/spots/spot';
import { TideTile } from '@/tides/components/TideTile';
import { RADII } from '@/ui/metrics';
import { WindTile } from '@/wind/components/WindTile';
import { DisplayChart } from './DisplayChart';
import { LaterWakes } from './LaterWakes';
import { NextWakePanel } from './NextWakePanel';

const COLUMN_WIDTH = 570;
const CHART_FADE_WIDTH = 220;
/** How far the chart reaches under the column. */
const CHART_OVERLAP = 50;
const TILE_HEIGHT = 250;
const TILE_SCALE = 1.7;

/** The next wake, the chart, and `footer`. The chart is beside the rest in landscape and between them in portrait. */
function WakeBoard({ spot, footer }: { spot: Spot; footer: ReactNode }): ReactElement {
  const { isLandscape, scale, padding } = useBoardLayout();

  if (isLandscape) {
    const chartLeft = padding.paddingLeft + (COLUMN_WIDTH - CHART_OVERLAP) * scale;
    return (
      <View style={[styles.board, padding]}>
        <View style={[StyleSheet.absoluteFill, { left: chartLeft }]}>
          <DisplayChart spot={spot} fadeWidth={CHART_FADE_WIDTH * scale} />
        </View>
        <View style={[styles.column, { width: COLUMN_WIDTH * scale, gap: 20 * scale }]}>
          <NextWakePanel spot={spot} />
          <View style={styles.landscapeFooter}>{footer}</View>
        </View>
      </View>
    );
  }

  return (
    <View style={[styles.board, padding, { gap: 16 * scale }]}>
      <NextWakePanel spot={spot} />
      <View style={styles.chartCard}>
        <DisplayChart spot={spot} />
      </View>
      <View>{footer}</View>
    </View>
  );
}

function ConditionTiles({ spot }: { spot: Spot }): ReactElement {
  const { scale } = useBoardLayout();
  return (
    <View style={[styles.tiles, { minHeight: TILE_HEIGHT * scale, gap: 16 * scale }]}>
      <TideTile spot={spot} scale={TILE_SCALE * scale} />
      <WindTile spot={spot} scale={TILE_SCALE * scale} />
    </View>
  );
}

export function NextBoatBoard({ spot }: { spot: Spot }): ReactElement {
  return (
    <WakeBoard spot={spot} footer={<LaterWakes spot={spot} fallback={<ConditionTiles spot={spot} />} />} />
  );
}

export function CombinedBoard({ spot }: { spot: Spot }): ReactElement {
  return <WakeBoard spot={spot} footer={<ConditionTiles spot={spot} />} />;
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  column: { flex: 1, justifyContent: 'space-between' },
  landscapeFooter: { minHeight: '35%' },
  chartCard: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  tiles: { flexGrow: 1, flexDirection: 'row' },
});
