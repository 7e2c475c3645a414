import { skipToken, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useAccount } from '@/account/hooks/useAccount';
import { isNotFoundError } from '@/api/api-error';
import { requestApi } from '@/api/client';
import { queryPersister } from '@/api/query-client';
import { useUploadsOfKind } from '@/api/uploads/upload-queue';
import { getSessionQueryKey } from '@/sessions/session-cache';
import { sessionUpload } from '@/sessions/session-uploads';
import { DeviceSummary } from './DeviceSummary';
import { MissingSession, SummaryPlaceholder } from './SummaryPlaceholder';
import { UploadedSummary } from './UploadedSummary';

/** The summary of one of the rider's own sessions. */
export function SessionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useAccount()?.id ?? null;
  const upload = useUploadsOfKind(sessionUpload).find(({ payload }) => payload.id === id);
  const {
    data: session,
    error,
    refetch,
  } = useQuery({
    queryKey: getSessionQueryKey(userId, id),
    queryFn:
      userId && !upload
        ? ({ signal }) => requestApi('get', '/sessions/{id}', { path: { id }, signal })
        : skipToken,
    persister: queryPersister.persisterFn,
  });

  if (!userId) return <MissingSession />;
  if (session && !isNotFoundError(error)) return <UploadedSummary session={session} />;
  if (upload) return <DeviceSummary upload={upload} />;
  return <SummaryPlaceholder error={error} onRetry={() => void refetch()} />;
}
