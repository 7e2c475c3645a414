import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/ui/Banner';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';

it('labels a switch with the prop that the native view reads', () => {
  render(<SwitchRow title="Alerts" value onValueChange={jest.fn()} />);
  expect(screen.getByLabelText('Alerts').props.accessibilityLabel).toBe('Alerts');
});

it('announces a banner', () => {
  render(<Banner message="Ship feed delayed" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ship feed delayed');
});

it('announces the error of a field', () => {
  render(<TextField label="Handle" error="Choose a handle" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Choose a handle');
});
