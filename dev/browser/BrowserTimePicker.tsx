import type { TimePickerProps } from '@/services/time-picker';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/metrics';
import { useTheme } from '@/ui/theme';
import { FONTS } from '@/ui/typography';
import type { ReactElement } from 'react';

export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const theme = useTheme();
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      // The input is empty while one of its parts is cleared.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: MIN_TOUCH_SIZE,
        padding: '0 12px',
        border: 0,
        borderRadius: RADII.tile,
        background: theme.separator,
        color: theme.label,
        colorScheme: 'dark',
        font: `17px ${FONTS.regular}`,
      }}
    />
  );
}
