import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from './Choice';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row one choice of several, with a check mark when true. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  trailing,
  isSelected,
  isDestructive,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isChoice = isSelected !== undefined;
  const hasChevron = onPress && trailing === undefined && !isChoice && !isDestructive;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.text}>
        <Text variant="row" color={isDestructive ? 'danger' : 'label'}>
          {title}
        </Text>
        {subtitle && <Text color="labelSecondary">{subtitle}</Text>}
        {value && isLargeText && (
          <Text variant="row" weight="regular" color="labelSecondary">
            {value}
          </Text>
        )}
      </View>
      {value && !isLargeText && (
        <Text variant="row" weight="regular" color="labelSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {isSelected && <Icon name="check" size={20} color="accent" />}
      {hasChevron && <Icon name="chevronRight" size={18} color="labelTertiary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  const touchableProps = { disabled, onPress, style: styles.row, children: content };
  return isChoice ? (
    <Choice isSelected={isSelected} {...touchableProps} />
  ) : (
    <Touchable {...touchableProps} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
  value: { maxWidth: '58%' },
});
