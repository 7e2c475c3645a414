import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_QUALITY } from '@/forecast/quality';
import { updateSpot } from '@/spots/hooks/useSpots';
import { DEFAULT_FILTERS, type Spot, type SpotFilters } from '@/spots/spot';
import { useChartDatumFilters, useFilterDatumFt } from '@/tides/hooks/useChartDatumFilters';
import { useTideDescription } from '@/tides/hooks/useTides';
import { shiftTideLimits } from '@/tides/tide-filter';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';
import { DirectionPicker } from './DirectionPicker';
import { Stepper } from './Stepper';
import { TideRangeEditor } from './TideRangeEditor';

export function SpotFiltersEditor({ spot }: { spot: Spot }): ReactElement {
  const { filters } = spot;
  const { minTideFt, maxTideFt } = useChartDatumFilters(spot);
  const filterDatumFt = useFilterDatumFt(spot);
  const tideDescription = useTideDescription(spot);
  const updateFilters = (changes: Partial<SpotFilters>): void =>
    updateSpot(spot.id, { filters: { ...filters, ...changes } });
  return (
    <>
      <Text color="labelSecondary" style={styles.introduction}>
        Many breaks work only for one direction or at low tide. A wake that doesn’t match stays in the list,
        dimmed, but is never the headline or an alert.
      </Text>
      <Section title="Ships heading">
        <DirectionPicker value={filters.direction} onChange={(direction) => updateFilters({ direction })} />
      </Section>
      <ListGroup>
        <SwitchRow
          icon="ship"
          title="Include ferries"
          value={filters.includeFerries}
          onValueChange={(includeFerries) => updateFilters({ includeFerries })}
        />
        <SwitchRow
          icon="sun"
          title="Daylight only"
          value={filters.daylightOnly}
          onValueChange={(daylightOnly) => updateFilters({ daylightOnly })}
        />
      </ListGroup>
      <Section title="Quality">
        <ListGroup>
          <ListRow
            title="At least"
            trailing={
              <Stepper
                label="the minimum quality"
                value={filters.minQuality ?? 0}
                valueText={String(filters.minQuality ?? 'Any')}
                min={0}
                max={MAX_QUALITY}
                onChange={(minQuality) => updateFilters({ minQuality: minQuality === 0 ? null : minQuality })}
              />
            }
          />
        </ListGroup>
      </Section>
      <Section title="Tide when the wake arrives" footer={tideDescription ?? undefined}>
        <TideRangeEditor
          minTideFt={minTideFt}
          maxTideFt={maxTideFt}
          onChange={(limits) => updateFilters(shiftTideLimits(limits, -filterDatumFt))}
        />
      </Section>
      {!isEqual({ ...filters }, DEFAULT_FILTERS) && (
        <Button variant="plain" label="Clear filters" onPress={() => updateFilters(DEFAULT_FILTERS)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: 4 },
});
