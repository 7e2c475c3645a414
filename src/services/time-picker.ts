import type { ComponentType } from 'react';

export interface TimePickerProps {
  /** Read by screen readers. */
  label: string;
  /** A wall-clock time as HH:mm. */
  value: string;
  onChange: (value: string) => void;
}

/** A compact control that shows a time of day and opens the platform's picker. */
export type TimePickerComponent = ComponentType<TimePickerProps>;
