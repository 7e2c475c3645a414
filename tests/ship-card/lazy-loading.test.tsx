import { fireEvent, screen } from '@testing-library/react-native';
import { ChartScreen } from '@/chart/components/ChartScreen';
import { advanceTime, createVesselsResponse, layOutMap } from '../support/chart';
import { installFakeApi } from '../support/fake-api';
import { NOW_MS } from '../support/predictions';
import { renderScreens } from '../support/render';

let mockIsThreeLoaded = false;
jest.mock('three', () => {
  mockIsThreeLoaded = true;
  return jest.requireActual('three');
});

// This has a file of its own, because a module loads once for each test file.
it('loads three.js when the first ship card opens', async () => {
  installFakeApi({ 'GET /vessels': createVesselsResponse() });
  jest.useFakeTimers({ now: NOW_MS });
  renderScreens({ index: ChartScreen });
  layOutMap();
  await advanceTime();
  expect(mockIsThreeLoaded).toBe(false);

  fireEvent.press(screen.getByRole('button', { name: /Pacific Meridian/ }), { nativeEvent: {} });
  await advanceTime();

  expect(mockIsThreeLoaded).toBe(true);
});
