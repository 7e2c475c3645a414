export function BrowserTimePicker(): null {
  return null;
}
