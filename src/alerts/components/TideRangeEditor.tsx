import { round } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { SpotFilters } from '@/spots/spot';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';
import { METERS_PER_FOOT } from '@/units/conversions';
import { useUnitFormat, useUnits } from '@/units/useUnits';
import { Stepper } from './Stepper';

/** Beyond the extremes of every covered station. */
const TIDE_LIMITS_FT = { min: -10, max: 30 };
const STEPS_FT = { ft: 0.5, m: 0.1 / METERS_PER_FOOT };
const DEFAULT_MAX_TIDE_FT = 4;

type TideRange = Pick<SpotFilters, 'minTideFt' | 'maxTideFt'>;

interface TideRangeEditorProps extends TideRange {
  onChange: (changes: Partial<TideRange>) => void;
}

/** Each limit is bounded by the other, so the range can never be inverted. */
export function TideRangeEditor({ minTideFt, maxTideFt, onChange }: TideRangeEditorProps): ReactElement {
  const units = useUnitFormat();
  const step = STEPS_FT[useUnits().height];

  function renderStepper(
    key: keyof TideRange,
    label: string,
    value: number,
    limits: Partial<typeof TIDE_LIMITS_FT>,
  ): ReactElement {
    return (
      <Stepper
        {...TIDE_LIMITS_FT}
        {...limits}
        label={label}
        value={value}
        valueText={units.formatHeight(value * METERS_PER_FOOT).text}
        step={step}
        onChange={(heightFt) => onChange({ [key]: round(heightFt, 3) })}
      />
    );
  }

  return (
    <ListGroup>
      <SwitchRow
        title="Skip high tides"
        value={maxTideFt !== null}
        onValueChange={(isOn) =>
          onChange({ maxTideFt: isOn ? Math.max(DEFAULT_MAX_TIDE_FT, minTideFt ?? -Infinity) : null })
        }
      />
      {maxTideFt !== null && (
        <ListRow
          title="At most"
          trailing={renderStepper('maxTideFt', 'the highest tide', maxTideFt, {
            min: minTideFt ?? TIDE_LIMITS_FT.min,
          })}
        />
      )}
      <SwitchRow
        title="Skip low tides"
        value={minTideFt !== null}
        onValueChange={(isOn) => onChange({ minTideFt: isOn ? Math.min(0, maxTideFt ?? 0) : null })}
      />
      {minTideFt !== null && (
        <ListRow
          title="At least"
          trailing={renderStepper('minTideFt', 'the lowest tide', minTideFt, {
            max: maxTideFt ?? TIDE_LIMITS_FT.max,
          })}
        />
      )}
    </ListGroup>
  );
}
