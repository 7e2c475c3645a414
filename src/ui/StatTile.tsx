import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { RADII } from './metrics';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
}

/** Fills a third of a wrapping row with `gap: 8`, or half of it with large text. */
export function StatTile({ label, value, unit }: StatTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card accessible style={[styles.tile, isLargeText && styles.wideTile]}>
      <Text variant="caption" color="labelSecondary">
        {label}
      </Text>
      <Text variant="heading" isTabular>
        {value}
        {unit && <Text color="labelSecondary"> {unit}</Text>}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minWidth: 100,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: RADII.tile,
  },
  wideTile: { flexBasis: '45%', minWidth: 140 },
});
