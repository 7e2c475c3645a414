import type { ReactElement } from 'react';
import { Text } from '@/ui/Text';
import type { ListedSession } from '../session';

/** "3 wakes · 2 verified", to nest in a line of text. */
export function WakeCounts({
  session: { wakeCount, verifiedCount },
}: {
  session: ListedSession;
}): ReactElement {
  return (
    <>
      {wakeCount === 0 ? 'No wakes' : `${wakeCount} ${wakeCount === 1 ? 'wake' : 'wakes'}`}
      {verifiedCount > 0 && (
        <>
          {' · '}
          <Text weight="semibold" color="accent">
            {verifiedCount}&nbsp;verified
          </Text>
        </>
      )}
    </>
  );
}
