export function DeviceTimePicker(): null {
  return null;
}
