import type { Schemas } from '@/api/client';
import type { WindForecast } from './wind-hours';

/** `blend` is the headline row, `model` a model's own speed, and the rest are the details under either. */
export type WindRowKind = 'blend' | 'model' | 'speed' | 'direction';

export interface WindRow {
  key: string;
  kind: WindRowKind;
  label: string;
  /** The label with its model, for screen readers. */
  fullLabel: string;
  /** One value an hour from the forecast's start. */
  values: (number | null)[];
}

/** Lists the rows of the expert table. `hasDetails` adds each model's corrected speed, gusts and direction. */
export function createWindRows(forecast: WindForecast, isCorrected: boolean, hasDetails: boolean): WindRow[] {
  const { blend, models } = forecast;
  return [
    { key: 'blend', kind: 'blend', label: 'Average', fullLabel: 'Wind', values: blend.speedsKn },
    ...createDetailRows('Wind', blend, []),
    ...models.flatMap((model): WindRow[] => [
      { key: model.id, kind: 'model', label: model.name, fullLabel: model.name, values: model.speedsKn },
      ...(hasDetails ? createDetailRows(model.name, model, isCorrected ? model.correctedSpeedsKn : []) : []),
    ]),
  ];
}

function createDetailRows(
  name: string,
  { gustsKn, directionsDeg }: Pick<Schemas['WindModel'], 'gustsKn' | 'directionsDeg'>,
  correctedSpeedsKn: (number | null)[],
): WindRow[] {
  const rows: Pick<WindRow, 'kind' | 'label' | 'values'>[] = [
    { kind: 'speed', label: 'Corrected', values: correctedSpeedsKn },
    { kind: 'speed', label: 'Gusts', values: gustsKn },
    { kind: 'direction', label: 'Direction', values: directionsDeg },
  ];
  return rows
    .filter(({ values }) => values.some((value) => value !== null))
    .map((row) => ({ ...row, key: `${name} ${row.label}`, fullLabel: `${name} ${row.label.toLowerCase()}` }));
}
