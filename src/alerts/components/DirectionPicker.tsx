import type { ReactElement } from 'react';
import type { SpotFilters } from '@/spots/spot';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { useIsLargeText } from '@/ui/useIsLargeText';

const DIRECTIONS = [
  { value: 'any', label: 'Any' },
  { value: 'north', label: 'North' },
  { value: 'east', label: 'East' },
  { value: 'south', label: 'South' },
  { value: 'west', label: 'West' },
] as const;

interface DirectionPickerProps {
  value: SpotFilters['direction'];
  onChange: (value: SpotFilters['direction']) => void;
}

/** Five segments cannot fit large text, so they become a list. */
export function DirectionPicker({ value, onChange }: DirectionPickerProps): ReactElement {
  const isLargeText = useIsLargeText();
  if (!isLargeText) {
    return <SegmentedControl label="Ships heading" options={DIRECTIONS} value={value} onChange={onChange} />;
  }
  return (
    <ListGroup>
      {DIRECTIONS.map((direction) => (
        <ListRow
          key={direction.value}
          title={direction.label}
          isSelected={direction.value === value}
          onPress={() => onChange(direction.value)}
        />
      ))}
    </ListGroup>
  );
}
