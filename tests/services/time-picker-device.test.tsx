import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceTimePicker } from '@/services/time-picker-device';
import { renderWithServices } from '../support/render';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the inline picker on iOS, and of the dialog on Android. */
function openPicker(onChange: (value: string) => void) {
  renderWithServices(<DeviceTimePicker label="Quiet hours start" value="21:00" onChange={onChange} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByLabelText(/^Quiet hours start/));
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  return (picker as jest.Mock).mock.lastCall[0];
}

describe('DeviceTimePicker', () => {
  it('shows the time of day whatever the zone of the device', () => {
    const { value, timeZoneName } = openPicker(jest.fn());
    expect([value.getUTCHours(), timeZoneName]).toEqual([21, 'UTC']);
  });

  it('reports the picked time as HH:mm', () => {
    const onChange = jest.fn();
    openPicker(onChange).onValueChange({}, new Date('2000-01-01T06:05:00Z'));
    expect(onChange).toHaveBeenCalledWith('06:05');
  });
});
