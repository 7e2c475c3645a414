import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LabeledAction } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { applyOpacity, type ColorRole, useTheme } from './theme';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorRole;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.halo, { backgroundColor: applyOpacity(theme[color], 0.12) }]}>
        <Icon name={icon} size={32} color={color} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="labelSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 24,
    gap: 8,
  },
  halo: {
    width: 72,
    height: 72,
    marginBottom: 8,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { maxWidth: 320 },
  action: { marginTop: 12, minWidth: 180 },
});
