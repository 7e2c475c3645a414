import { useMutation, useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/services/services';
import { clearFailureLog, type FailureEntry, readFailureLog } from '@/storage/failure-log';
import { formatAge, MINUTE_MS } from '@/time/durations';
import { useNow } from '@/time/useNow';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

export function FailureLogScreen(): ReactElement {
  const { sharing } = useServices();
  const nowMs = useNow(MINUTE_MS);
  const { data: entries, refetch } = useQuery({ queryKey: ['failure-log'], queryFn: readFailureLog });
  const clearing = useMutation({ mutationFn: clearFailureLog, onSettled: () => refetch() });
  const sharingLog = useMutation({
    mutationFn: () =>
      sharing.shareFile({
        name: 'wakefront-problems.txt',
        content: formatLog(entries ?? []),
        mimeType: 'text/plain',
        uti: 'public.plain-text',
      }),
  });

  return (
    <Screen title="Problem log">
      {!entries && <Skeleton height={120} />}
      {entries?.length === 0 && (
        <EmptyState
          icon="checkCircle"
          title="No problems recorded"
          message="If something fails in the app, it’s noted here. The log leaves this device only if you share it."
        />
      )}
      {entries && entries.length > 0 && (
        <>
          <Text color="labelSecondary">
            What has failed in the app lately. The log leaves this device only if you share it.
          </Text>
          <Button variant="secondary" label="Share log" onPress={() => sharingLog.mutate()} />
          {sharingLog.isError && <Banner icon="warning" message="Couldn’t share the log. Try again." />}
          <Section title="Latest first">
            <ListGroup>
              {[...entries].reverse().map((entry) => (
                <ListRow
                  key={entry.operation + entry.message}
                  title={entry.operation}
                  subtitle={`${entry.message}\n${describeOccurrences(entry, nowMs)}`}
                />
              ))}
            </ListGroup>
          </Section>
          <Button variant="plain" label="Clear log" onPress={() => clearing.mutate()} />
        </>
      )}
    </Screen>
  );
}

function describeOccurrences({ lastTimeMs, count }: FailureEntry, nowMs: number): string {
  const age = nowMs - lastTimeMs < MINUTE_MS ? 'Just now' : formatAge(nowMs - lastTimeMs);
  return count > 1 ? `${age} · ${count} times` : age;
}

function formatLog(entries: FailureEntry[]): string {
  const paragraphs = entries.map(
    ({ lastTimeMs, operation, count, message, stack }) =>
      `${new Date(lastTimeMs).toISOString()} ${operation} (${count}×)\n${stack ?? message}`,
  );
  return [`Wakefront ${Constants.expoConfig?.version} on ${Platform.OS}`, ...paragraphs].join('\n\n');
}
