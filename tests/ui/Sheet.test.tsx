import { act, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { Platform, Text } from 'react-native';
import { Sheet } from '@/ui/Sheet';
import { renderScreens, renderWithServices } from '../support/render';

function createSheet(title: string, onClose = jest.fn()) {
  return (
    <Sheet key={title} title={title} onClose={onClose}>
      <Text>Details</Text>
    </Sheet>
  );
}

describe('a sheet that replaces another', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    renderWithServices(createSheet('Ships in view')).rerender(createSheet('Pacific Meridian'));
  });

  it('waits for the dismissal on iOS only', () => {
    expect(screen.queryAllByText('Pacific Meridian')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });

  it('renders its title', async () => {
    expect(await screen.findByText('Pacific Meridian')).toBeOnTheScreen();
  });
});

it('closes when another screen opens', async () => {
  const onClose = jest.fn();
  renderScreens({ _layout: () => <Stack />, index: () => createSheet('Ship', onClose), spot: () => null });
  await act(async () => router.navigate('/spot'));
  expect(onClose).toHaveBeenCalled();
});
