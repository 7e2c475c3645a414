import { act, fireEvent, screen } from '@testing-library/react-native';
import { SpotNameSheet } from '@/spots/components/SpotNameSheet';
import { deleteSpotWithUndo } from '@/spots/delete-with-undo';
import { spotsState } from '@/spots/hooks/useSpots';
import { spotNameSchema } from '@/spots/spot';
import { Toast } from '@/ui/Toast';
import { renderWithServices } from '../support/render';
import { addTestSpot } from '../support/spots';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Undo', () => {
  async function deleteTwoAndUndo(pauseMs: number) {
    const [first, second] = ['First', 'Second', 'Third'].map((name) => addTestSpot({ name }));
    renderWithServices(<Toast />);
    await act(async () => deleteSpotWithUndo(first!));
    await act(() => jest.advanceTimersByTimeAsync(pauseMs));
    await act(async () => deleteSpotWithUndo(second!));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Undo' })));
    return spotsState.spots.map(({ name }) => name);
  }

  it('restores two spots deleted in a row, in their order', async () => {
    expect(await deleteTwoAndUndo(3000)).toEqual(['First', 'Second', 'Third']);
  });

  it('does not restore a spot whose toast had ended', async () => {
    expect(await deleteTwoAndUndo(7000)).toEqual(['Second', 'Third']);
  });
});

describe('a spot name', () => {
  it.each([
    ['🌊', 21, true],
    ['🏄🏽‍♀️', 40, true],
    ['🌊', 41, false],
  ])('of %s × %i is valid: %s', (emoji, count, expected) => {
    expect(spotNameSchema.isValidSync(emoji.repeat(count))).toBe(expected);
  });

  it('is saved once on a double tap', async () => {
    const onSubmit = jest.fn();
    renderWithServices(
      <SpotNameSheet title="Name" initialName="Alki" onSubmit={onSubmit} onClose={jest.fn()} />,
    );
    const button = await screen.findByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});
