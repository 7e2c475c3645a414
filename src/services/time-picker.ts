import type { ComponentType } from 'react';

export type TimePickerComponent = ComponentType<object>;
