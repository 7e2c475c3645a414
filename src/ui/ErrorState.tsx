import type { ReactElement } from 'react';
import { isOfflineError, toApiError } from '@/api/api-error';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What is missing, such as "No tide data". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isOfflineError(error) ? 'offline' : 'warning'}
      color="warning"
      title={title}
      message={toApiError(error).message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
