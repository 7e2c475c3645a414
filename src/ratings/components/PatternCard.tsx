import { isEqual, pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/client';
import { getQualityLevel } from '@/forecast/quality';
import { describePatternFilters } from '@/ratings/rating-text';
import { updateSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { useFilterDatumFt } from '@/tides/hooks/useChartDatumFilters';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { MIN_TOUCH_SIZE } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { useUnitFormat } from '@/units/useUnits';

export function PatternCard({
  pattern,
  spot,
}: {
  pattern: Schemas['RatingPattern'];
  spot: Spot;
}): ReactElement {
  const units = useUnitFormat();
  const filterDatumFt = useFilterDatumFt(spot);
  const spotFilters = pick(spot.filters, ['direction', 'includeFerries', 'minTideFt', 'maxTideFt']);

  function applyFilters(): void {
    updateSpot(spot.id, { filters: pattern.filters });
    showToast(`Filters set for ${spot.name}`, {
      label: 'Undo',
      onPress: () => updateSpot(spot.id, { filters: spotFilters }),
    });
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="row">
        What works here
      </Text>
      <Text color="labelSecondary">
        {describePatternFilters(pattern.filters, filterDatumFt, units)}: you rated those{' '}
        <Score score={pattern.matchingScore} />, and the rest <Score score={pattern.otherScore} />.
      </Text>
      <View style={styles.footer}>
        <Text variant="footnote" color="labelSecondary">
          From {pattern.ratingCount} ratings
        </Text>
        {isEqual(spotFilters, pattern.filters) ? (
          <View style={styles.applied}>
            <Icon name="check" size={18} color="accent" />
            <Text weight="semibold" color="accent">
              In your filters
            </Text>
          </View>
        ) : (
          <Button isCompact label="Use as filters" onPress={applyFilters} />
        )}
      </View>
    </Card>
  );
}

function Score({ score }: { score: number }): ReactElement {
  return (
    <Text weight="bold" color={getQualityLevel(Math.round(score)).color}>
      {score.toFixed(1)}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  footer: {
    marginTop: 4,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  applied: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
