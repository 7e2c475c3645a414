import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { LabeledAction } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/icons';
import { Text } from '@/ui/Text';
import { applyOpacity, useTheme } from '@/ui/theme';

export interface Notice {
  icon: IconName;
  color?: 'accent' | 'warning';
  title: string;
  message: string;
  action?: LabeledAction;
}

export function NoticeCard({ icon, color = 'warning', title, message, action }: Notice): ReactElement {
  const theme = useTheme();
  return (
    <Animated.View entering={FadeIn}>
      <Card style={[styles.card, { borderColor: applyOpacity(theme[color], 0.35) }]}>
        <View accessible role="status" style={styles.row}>
          <Icon name={icon} color={color} />
          <View style={styles.text}>
            <Text variant="row">{title}</Text>
            <Text color="labelSecondary">{message}</Text>
          </View>
        </View>
        {action && <Button isCompact label={action.label} onPress={action.onPress} />}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, borderWidth: 1 },
  row: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 4 },
});
