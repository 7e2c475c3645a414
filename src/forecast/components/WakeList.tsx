import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import type { Outlook } from '@/forecast/outlook';
import { getArrivalTimeMs } from '@/forecast/prediction';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { WakeRow } from './WakeRow';
import { WakeSheet } from './WakeSheet';

interface WakeListProps {
  outlook: Outlook;
  timeZone: string;
  /** The spot's height correction. */
  correction?: number;
  /** Further rows are behind a button. */
  collapsedCount?: number;
  getTideHeightM?: (timeMs: number) => number | null;
}

/** The running and coming wakes of a pin. A row opens the wake's explanation. */
export function WakeList({
  outlook: { listedWakes, unsizedShips, nowMs },
  timeZone,
  correction = 1,
  collapsedCount = Infinity,
  getTideHeightM,
}: WakeListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [openWakeId, setOpenWakeId] = useState<string | null>(null);
  const wakes = sortBy([...listedWakes, ...unsizedShips], [getArrivalTimeMs]);
  const shownWakes = isExpanded ? wakes : wakes.slice(0, collapsedCount);
  const openWake = wakes.find(({ id }) => id === openWakeId);
  return (
    <>
      <ListGroup>
        {shownWakes.map((wake) => (
          <WakeRow
            key={wake.id}
            wake={wake}
            nowMs={nowMs}
            timeZone={timeZone}
            accessibilityHint="Explains this wake"
            onPress={() => setOpenWakeId(wake.id)}
          />
        ))}
        {shownWakes.length < wakes.length && (
          <Button variant="plain" label={`Show all ${wakes.length}`} onPress={() => setIsExpanded(true)} />
        )}
      </ListGroup>
      {openWake && (
        <WakeSheet
          wake={openWake}
          timeZone={timeZone}
          correction={correction}
          tideHeightM={getTideHeightM?.(getArrivalTimeMs(openWake)) ?? null}
          onClose={() => setOpenWakeId(null)}
        />
      )}
    </>
  );
}
