import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoardLayout } from '@/display/hooks/useBoardLayout';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { BoardTitle } from './BoardHeading';
import { BoardNotice } from './BoardNotice';
import { BoardText } from './BoardText';

interface BoardPlaceholderProps {
  spotName: string;
  subject: string;
  icon: IconName;
  /** Why there is no reading. Null while it loads. */
  message: string | null;
}

/** A tide or wind board that has no reading. */
export function BoardPlaceholder({ spotName, subject, icon, message }: BoardPlaceholderProps): ReactElement {
  const { scale, padding } = useBoardLayout();
  return (
    <View style={[styles.board, padding, { gap: 16 * scale }]}>
      <BoardTitle spotName={spotName} subject={subject} />
      {message === null && <BoardNotice message={null} />}
      <Card style={[styles.card, { gap: 24 * scale, padding: 48 * scale }]}>
        <Icon name={icon} size={120 * scale} color={message === null ? 'separator' : 'labelTertiary'} />
        {message !== null && (
          <BoardText size={48} weight="bold" align="center">
            {message}
          </BoardText>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  card: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
