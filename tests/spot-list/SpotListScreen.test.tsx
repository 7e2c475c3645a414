import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SpotListScreen } from '@/spot-list/components/SpotListScreen';
import { spotsState } from '@/spots/hooks/useSpots';
import { Toast } from '@/ui/Toast';
import { installFakeApi } from '../support/fake-api';
import { renderScreens } from '../support/render';
import { addTestSpot } from '../support/spots';

async function chooseMenuItem(spotName: string, item: string) {
  installFakeApi();
  for (const name of ['West Point', 'Alki Beach', 'Point No Point']) addTestSpot({ name });
  renderScreens({
    index: () => (
      <>
        <SpotListScreen />
        <Toast />
      </>
    ),
  });
  fireEvent.press(await screen.findByRole('button', { name: `Options for ${spotName}` }));
  const menuItem = await screen.findByRole('button', { name: item });
  await act(async () => fireEvent.press(menuItem));
}

function expectSpotNames(names: string[]) {
  return waitFor(() => expect(spotsState.spots.map((spot) => spot.name)).toEqual(names));
}

describe('SpotListScreen', () => {
  it('moves a spot without a gesture', async () => {
    await chooseMenuItem('Alki Beach', 'Move up');
    await expectSpotNames(['Alki Beach', 'West Point', 'Point No Point']);
  });

  it('renames a spot', async () => {
    await chooseMenuItem('Alki Beach', 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Spot name'), 'Alki');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await expectSpotNames(['West Point', 'Alki', 'Point No Point']);
  });

  it('deletes a spot', async () => {
    await chooseMenuItem('Alki Beach', 'Delete spot');
    await expectSpotNames(['West Point', 'Point No Point']);
  });

  it('restores a deleted spot at its index on undo', async () => {
    await chooseMenuItem('Alki Beach', 'Delete spot');
    fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
    await expectSpotNames(['West Point', 'Alki Beach', 'Point No Point']);
  });
});
