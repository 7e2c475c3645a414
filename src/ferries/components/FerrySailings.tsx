import type { ReactElement } from 'react';
import { isOfflineError } from '@/api/api-error';
import type { Schemas } from '@/api/client';
import { useFerrySailings } from '@/ferries/hooks/useFerrySailings';
import { TimeRowsSkeleton } from '@/forecast/components/TimeRowsSkeleton';
import { MINUTE_MS } from '@/time/durations';
import { COUNTDOWN_INTERVAL_MS, useNow } from '@/time/useNow';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SailingRow } from './SailingRow';

/** A response kept while offline goes out of date: a sailing this far past its time is no longer listed. */
const MAX_OVERDUE_MS = 15 * MINUTE_MS;

/** The crossing that a ferry is making, and its coming sailings. */
export function FerrySailings({ mmsi }: { mmsi: number }): ReactElement {
  const { data, error, refetch } = useFerrySailings(mmsi);
  const footer = data?.agencyName ? `${data.agencyName} timetable. Boats may run late.` : undefined;
  return (
    <Section title="Sailings" footer={footer}>
      {data && <SailingList {...data} />}
      {!data && !error && <TimeRowsSkeleton label="Loading sailings" rowCount={2} />}
      {!data && error && (
        <ListGroup>
          <ListRow
            icon="refresh"
            title="Retry"
            subtitle={isOfflineError(error) ? 'Sailings need a connection.' : 'Sailings could not be loaded.'}
            trailing={null}
            onPress={() => void refetch()}
          />
        </ListGroup>
      )}
    </Section>
  );
}

function SailingList({ currentSailing, sailings }: Schemas['FerrySailings']): ReactElement {
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const comingSailings = sailings.filter(
    ({ departureTime }) => nowMs - Date.parse(departureTime) < MAX_OVERDUE_MS,
  );
  if (!currentSailing && comingSailings.length === 0) {
    return (
      <Card>
        <Text color="labelSecondary">
          No coming sailings are listed for this ferry. Check with its operator.
        </Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {currentSailing && <SailingRow sailing={currentSailing} nowMs={nowMs} isUnderWay />}
      {comingSailings.map((sailing) => (
        <SailingRow key={`${sailing.origin} ${sailing.departureTime}`} sailing={sailing} nowMs={nowMs} />
      ))}
    </ListGroup>
  );
}
