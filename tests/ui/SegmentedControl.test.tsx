import { fireEvent, render, screen } from '@testing-library/react-native';
import { SelectionFeedbackContext } from '@/ui/Choice';
import { SegmentedControl } from '@/ui/SegmentedControl';

const OPTIONS = [
  { value: 'beginner', label: 'Beginner' },
  { value: 'expert', label: 'Expert' },
];

function pressSegment(name: string) {
  const onChange = jest.fn();
  const playFeedback = jest.fn();
  render(
    <SelectionFeedbackContext value={playFeedback}>
      <SegmentedControl label="Wind view" options={OPTIONS} value="beginner" onChange={onChange} />
    </SelectionFeedbackContext>,
  );
  fireEvent.press(screen.getByRole('radio', { name }));
  return { onChange, playFeedback };
}

it('reports the value of the pressed segment', () => {
  expect(pressSegment('Expert').onChange).toHaveBeenCalledWith('expert');
});

it('plays a haptic effect when the selection changes', () => {
  expect(pressSegment('Expert').playFeedback).toHaveBeenCalledTimes(1);
});

it('plays no haptic effect for the selected segment', () => {
  expect(pressSegment('Beginner').playFeedback).not.toHaveBeenCalled();
});
