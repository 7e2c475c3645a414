import { useFocusEffect } from 'expo-router';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { isOfflineError } from '@/api/api-error';
import type { Schemas } from '@/api/client';
import type { PagedQuery } from '@/sessions/hooks/useSessionLists';
import type { ListedSession } from '@/sessions/session';
import { MINUTE_MS } from '@/time/durations';
import { formatDayAndTime, getDeviceTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';
import { ErrorState } from '@/ui/ErrorState';
import { useTheme } from '@/ui/theme';
import { usePageStyle } from '@/ui/usePageStyle';
import { SessionCardSkeleton } from './SessionCardSkeleton';

interface SessionListProps {
  query: PagedQuery<Schemas['SessionPage']>;
  sessions: ListedSession[];
  header?: ReactNode;
  emptyState: ReactElement | null;
  renderSession: (session: ListedSession) => ReactElement;
}

/** A paged list of sessions with its loading, error and offline states. */
export function SessionList({
  query,
  sessions,
  header,
  emptyState,
  renderSession,
}: SessionListProps): ReactElement {
  const theme = useTheme();
  const pageStyle = usePageStyle();
  const nowMs = useNow(MINUTE_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function refreshList(): void {
    setIsRefreshing(true);
    void refetch().then(() => setIsRefreshing(false));
  }

  const dataTime = formatDayAndTime(query.dataUpdatedAt, getDeviceTimeZone(), nowMs);
  const staleBanner = data && error && (
    <Banner
      icon={isOfflineError(error) ? 'offline' : 'warning'}
      message={`${isOfflineError(error) ? 'Offline' : 'Not updated'} · as of ${dataTime}`}
      action={{ label: 'Retry', onPress: refreshList }}
    />
  );
  const placeholder = error ? (
    <ErrorState title="Can’t load sessions" error={error} onRetry={refreshList} />
  ) : (
    <View accessible role="progressbar" aria-label="Loading sessions" style={styles.stack}>
      <SessionCardSkeleton />
      <SessionCardSkeleton />
      <SessionCardSkeleton />
    </View>
  );

  return (
    <FlatList
      data={sessions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderSession(item)}
      contentContainerStyle={pageStyle}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refreshList} tintColor={theme.accent} />
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && !error && query.fetchNextPage()}
      ListHeaderComponent={
        staleBanner || header ? (
          <View style={styles.stack}>
            {staleBanner}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={data ? emptyState : placeholder}
      ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator color={theme.accent} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: 12 },
});
