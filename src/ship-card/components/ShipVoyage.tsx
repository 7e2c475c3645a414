import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { requestApi } from '@/api/client';
import { formatDestination } from '@/ship-card/destination-text';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useUnitFormat } from '@/units/useUnits';

const LOAD_LABELS = { loaded: 'Loaded', light: 'Light' };

/** Draught, load and destination. It renders nothing until one of them is known. */
export function ShipVoyage({ mmsi }: { mmsi: number }): ReactElement | null {
  const { formatLength } = useUnitFormat();
  const { data: voyage } = useQuery({
    queryKey: ['voyage', mmsi],
    queryFn: ({ signal }) => requestApi('get', '/vessels/{mmsi}/voyage', { path: { mmsi }, signal }),
  });
  if (!voyage) return null;
  const { draughtM, isDraughtEstimated, load } = voyage;
  const destination = formatDestination(voyage.destination ?? '');
  if (draughtM === null && destination === null) return null;

  const isEnteredByCrew = destination !== null || !isDraughtEstimated;
  return (
    <Section
      title="Voyage"
      footer={isEnteredByCrew ? 'Entered by the crew, so it can be out of date.' : undefined}
    >
      <ListGroup>
        {destination && <ListRow title="Destination" value={destination} />}
        {draughtM !== null && (
          <ListRow
            title="Draught"
            subtitle={isDraughtEstimated ? 'Estimated from its size' : undefined}
            value={
              load ? `${formatLength(draughtM).text} · ${LOAD_LABELS[load]}` : formatLength(draughtM).text
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
