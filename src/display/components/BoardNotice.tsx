import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { Skeleton } from '@/ui/Skeleton';
import { BoardText } from './BoardText';

/** Replaces a board's figure: a skeleton while `message` is null, else why there is no figure. */
export function BoardNotice({ message }: { message: string | null }): ReactElement {
  const { scale } = useBoardLayout();
  const spacing = { paddingVertical: 20 * scale, gap: 20 * scale };
  if (message === null) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={spacing}>
        <Skeleton width={420 * scale} height={130 * scale} radius={20 * scale} />
        <Skeleton width={260 * scale} height={50 * scale} radius={14 * scale} />
        <Skeleton width={380 * scale} height={28 * scale} radius={10 * scale} />
      </View>
    );
  }
  return (
    <BoardText size={54} weight="extraBold" style={spacing}>
      {message}
    </BoardText>
  );
}
