import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Spot } from '@/spots/spot';
import { usePresentTide } from '@/tides/hooks/useTides';
import type { TideTimeline } from '@/tides/tide-timeline';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';

interface TideLoaderProps {
  spot: Spot;
  skeleton: ReactElement;
  children: (timeline: TideTimeline, nowMs: number) => ReactElement;
}

/** Renders `children` when the spot's tide covers the present, and otherwise says why it does not. */
export function TideLoader({ spot, skeleton, children }: TideLoaderProps): ReactElement {
  const { timeline, reading, nowMs, error, refetch } = usePresentTide(spot);
  if (timeline && reading) return children(timeline, nowMs);
  if (timeline === null) {
    return (
      <Card>
        <EmptyState
          icon="tide"
          color="tide"
          title="No tide station nearby"
          message="This spot is too far from a tide gauge for a prediction you could trust."
        />
      </Card>
    );
  }
  if (error) {
    return (
      <Card>
        <ErrorState
          title={timeline ? 'Saved tides have run out' : 'No tide data'}
          error={error}
          onRetry={refetch}
        />
      </Card>
    );
  }
  if (timeline) {
    return (
      <Card>
        <EmptyState
          icon="clock"
          color="warning"
          title="No tide for today"
          message="Check the date and time on this device."
          action={{ label: 'Retry', onPress: refetch }}
        />
      </Card>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading tide">
      {skeleton}
    </View>
  );
}
