import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import type { ColorRole } from '@/ui/theme';
import { BoardClock } from './BoardClock';
import { BoardText } from './BoardText';

/** About what fits beside the clock. A longer title omits its subject, so that the spot's name is not truncated. */
const MAX_TITLE_LENGTH = 24;

export function BoardTitle({ spotName, subject }: { spotName: string; subject: string }): ReactElement {
  const title = `${spotName} · ${subject}`;
  return (
    <View style={styles.titleLine}>
      <BoardText
        role="heading"
        aria-label={title}
        size={30}
        weight="semibold"
        color="labelSecondary"
        numberOfLines={1}
        style={styles.name}
      >
        {title.length <= MAX_TITLE_LENGTH ? title : spotName}
      </BoardText>
      <BoardClock />
    </View>
  );
}

interface BoardFigureProps {
  value: string;
  unit: string;
  qualifier?: string;
  qualifierColor?: ColorRole;
}

/** The one figure that a board is read for from across the room. */
export function BoardFigure({ value, unit, qualifier, qualifierColor }: BoardFigureProps): ReactElement {
  const { scale } = useBoardLayout();
  return (
    <View accessible style={[styles.row, { gap: 12 * scale }]}>
      <BoardText size={148} weight="extraBold">
        {value}
      </BoardText>
      <BoardText size={58} weight="extraBold">
        {unit}
      </BoardText>
      {qualifier && (
        <BoardText size={52} weight="bold" color={qualifierColor} numberOfLines={1} style={styles.name}>
          {qualifier}
        </BoardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  name: { flexShrink: 1 },
});
