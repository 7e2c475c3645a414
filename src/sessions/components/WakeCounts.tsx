import type { ReactElement } from 'react';
import type { ListedSession } from '@/sessions/session';
import { Text } from '@/ui/Text';
import { formatCount } from '@/units/counts';

/** "3 wakes · 2 verified", to nest in a line of text. */
export function WakeCounts({
  session: { wakeCount, verifiedCount, mayMissWakes },
}: {
  session: ListedSession;
}): ReactElement {
  if (wakeCount === 0) return <>{mayMissWakes ? 'Wakes unknown' : 'No wakes'}</>;
  return (
    <>
      {formatCount(wakeCount, 'wake')}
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
