import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Coordinate } from '@/geometry/coordinates';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { useWind } from '@/wind/hooks/useWind';
import { setWindView, useWindView } from '@/wind/hooks/useWindView';
import type { WindCursor } from '@/wind/wind-hours';
import { WindCardBody } from './WindCardBody';

const VIEW_OPTIONS = [
  { value: 'beginner', label: 'Beginner' },
  { value: 'expert', label: 'Expert' },
] as const;

export function WindCard({ spot, cursor }: { spot: Coordinate; cursor: WindCursor }): ReactElement {
  const { wind, hours, ageNote, problem, timeZone, nowMs, error, refetch } = useWind(spot);
  const view = useWindView();

  if (wind?.forecast && hours.length > 0) {
    return (
      <Card style={styles.card}>
        <SegmentedControl label="Wind view" options={VIEW_OPTIONS} value={view} onChange={setWindView} />
        {ageNote && (
          <Text weight="semibold" color="warning">
            {ageNote}
          </Text>
        )}
        <WindCardBody
          forecast={wind.forecast}
          buoy={wind.buoy}
          hours={hours}
          cursor={cursor}
          timeZone={timeZone}
          nowMs={nowMs}
        />
      </Card>
    );
  }
  if (!problem) {
    return (
      <Card accessible role="progressbar" aria-label="Loading wind" style={styles.card}>
        <Skeleton height={44} radius={12} />
        <Skeleton width={136} height={36} />
        <Skeleton width="80%" height={18} />
        <Skeleton height={64} radius={12} />
      </Card>
    );
  }
  return (
    <Card>
      {error ? (
        <ErrorState
          title={wind?.forecast ? 'Saved wind has run out' : 'No wind data'}
          error={error}
          onRetry={refetch}
        />
      ) : (
        <EmptyState
          icon="wind"
          color="warning"
          title="Wind unavailable"
          message="The weather models aren’t reaching Wakefront right now."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
