import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatTile } from './StatTile';

export type Stats = Record<string, { value: string; unit?: string }>;

/** A tile for each entry of `stats`, whose key is its label. */
export function StatGrid({ stats }: { stats: Stats }): ReactElement {
  return (
    <View style={styles.grid}>
      {Object.entries(stats).map(([label, { value, unit }]) => (
        <StatTile key={label} label={label} value={value} unit={unit} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
