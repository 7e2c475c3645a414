import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatTimeOfDay } from '@/time/time-zones';
import { Button } from '@/ui/Button';
import { useTheme } from '@/ui/theme';
import type { TimePickerProps } from './time-picker';

export function DeviceTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const theme = useTheme();
  // The pickers take a date. In UTC no clock change can move or skip the time of day.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant="dark"
        accentColor={theme.accent}
        accessibilityLabel={label}
      />
    );
  }
  // Android's picker is a dialog with no inline form.
  return (
    <Button
      isCompact
      variant="plain"
      label={formatTimeOfDay(value)}
      aria-label={`${label}, ${formatTimeOfDay(value)}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
