import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import type { IconName } from './icons';
import { ListRow } from './ListRow';
import { useTheme } from './theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps): ReactElement {
  const theme = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={title}
          trackColor={{ false: theme.coastline, true: theme.accent }}
          thumbColor={theme.label}
          ios_backgroundColor={theme.coastline}
          {...switchProps}
        />
      }
    />
  );
}
