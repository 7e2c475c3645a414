import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SpotListScreen } from '@/spot-list/components/SpotListScreen';
import { spotsState } from '@/spots/hooks/useSpots';
import { MINUTE_MS } from '@/time/durations';
import { hideToast, Toast } from '@/ui/Toast';
import { advanceTime } from '../support/chart';
import { ErrorResponse, hangRequest, installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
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

function renderList(routes: Parameters<typeof installFakeApi>[0]) {
  installFakeApi(routes);
  addTestSpot();
  jest.useFakeTimers({ now: NOW_MS });
  renderScreens({ index: SpotListScreen });
}

beforeEach(hideToast);

describe('SpotListScreen', () => {
  it('marks a forecast of 34 min while requests hang', async () => {
    renderList({ 'GET /predictions': createForecastResponse([createPrediction(50)]) });
    await screen.findByText('in 50 min');
    installFakeApi({ 'GET /predictions': hangRequest });
    jest.setSystemTime(NOW_MS + 34 * MINUTE_MS);
    await advanceTime(6000);
    expect(screen.getByText('Forecast from 34 min ago')).toBeOnTheScreen();
  });

  it('reports that the device is offline', async () => {
    renderList({});
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  it('labels a wake of a delayed feed as the last forecast', async () => {
    renderList({
      'GET /predictions': createForecastResponse([createPrediction(20)], 'delayed'),
    });
    expect(await screen.findByText(/^Last forecast: /)).toBeOnTheScreen();
  });

  it('reports a delayed feed at a spot that is not the first', async () => {
    const liveSpot = addTestSpot({ lat: 29.33, lon: -94.77 });
    renderList({
      'GET /predictions': ({ params }) =>
        createForecastResponse([], params.lat === liveSpot.lat ? 'live' : 'delayed'),
    });
    expect(await screen.findByText('Ship feed delayed')).toBeOnTheScreen();
  });

  it('refetches the forecast on Retry', async () => {
    renderList({ 'GET /predictions': () => new ErrorResponse(500) });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    installFakeApi({ 'GET /predictions': createForecastResponse([]) });
    fireEvent.press(retryButton);
    expect(await screen.findByText(/^No ships due/)).toBeOnTheScreen();
  });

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
