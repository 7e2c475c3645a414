import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isNotFoundError } from '@/api/api-error';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { leaveScreen } from '@/ui/leave-screen';
import { RADII } from '@/ui/metrics';
import { Skeleton } from '@/ui/Skeleton';
import { SummaryPage } from './SummaryPage';

export function MissingSession(): ReactElement {
  return (
    <SummaryPage>
      <EmptyState
        icon="log"
        title="Session not available"
        message="It was deleted, or it’s private to its rider."
        action={{ label: 'Back to Log', onPress: () => leaveScreen('/log') }}
      />
    </SummaryPage>
  );
}

/** A summary that is loading or that failed to load. */
export function SummaryPlaceholder({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  if (isNotFoundError(error)) return <MissingSession />;
  if (error) {
    return (
      <SummaryPage>
        <ErrorState title="Can’t open this session" error={error} onRetry={onRetry} />
      </SummaryPage>
    );
  }
  return (
    <SummaryPage track={{ lines: [] }}>
      <View accessible role="progressbar" aria-label="Loading session">
        <Skeleton width="70%" height={26} />
      </View>
      <Skeleton width="50%" height={16} />
      <Skeleton height={64} radius={RADII.tile} />
      <Skeleton height={64} radius={RADII.tile} />
      <Skeleton height={128} radius={RADII.card} />
    </SummaryPage>
  );
}
