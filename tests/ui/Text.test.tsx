import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from '@/ui/Text';

beforeEach(() => {
  render(
    <Text variant="hero">
      4.8 <Text>ft</Text>
    </Text>,
  );
});

it('has the line height of its variant', () => {
  expect(screen.getByText('4.8 ft')).toHaveStyle({ lineHeight: 40 });
});

it('sets no line height when nested', () => {
  expect(StyleSheet.flatten(screen.getByText('ft').props.style)).not.toHaveProperty('lineHeight');
});
