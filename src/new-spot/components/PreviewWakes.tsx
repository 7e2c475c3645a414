import type { ReactElement } from 'react';
import { NoWakeNotice } from '@/forecast/components/NoWakeNotice';
import { WakeRow } from '@/forecast/components/WakeRow';
import type { OutlookResult } from '@/forecast/hooks/usePredictions';
import type { NoWakeReason } from '@/forecast/outlook';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';

const DETAILS: Partial<Record<NoWakeReason, string>> = {
  noShips: 'Save it to check back later, or try a spot closer to the shipping lanes.',
  delayed: 'Ship feed delayed. You can still save it.',
  offline: 'You’re offline. You can still save it.',
  uncovered: 'Wakefront covers the West Coast, the Columbia River and the Texas coast.',
};

export function PreviewWakes({
  outlook,
  timeZone,
}: {
  outlook: OutlookResult;
  timeZone: string;
}): ReactElement {
  if (!outlook.nextWake) {
    return (
      <Card>
        <NoWakeNotice outlook={outlook} timeZone={timeZone} detail={DETAILS[outlook.reason]} />
      </Card>
    );
  }
  return (
    <ListGroup>
      {outlook.dueWakes.map((prediction) => (
        <WakeRow key={prediction.id} prediction={prediction} nowMs={outlook.nowMs} timeZone={timeZone} />
      ))}
    </ListGroup>
  );
}
