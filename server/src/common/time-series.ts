/** Values at a fixed interval. `null` marks a gap. */
export interface TimeSeries<Value extends number | null = number> {
  startMs: number;
  stepMs: number;
  values: Value[];
}

/** Interpolates linearly. Returns `null` outside the series and next to a gap. */
export function interpolateSeries(series: TimeSeries<number | null>, timeMs: number): number | null {
  const position = (timeMs - series.startMs) / series.stepMs;
  const previous = series.values[Math.floor(position)] ?? null;
  const next = series.values[Math.ceil(position)] ?? null;
  if (previous === null || next === null) return null;
  return previous + (next - previous) * (position - Math.floor(position));
}
