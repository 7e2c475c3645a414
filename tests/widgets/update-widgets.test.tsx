import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/api/query-client';
import type { WidgetKind, WidgetService } from '@/services/widgets';
import { deleteSpot, updateSpot } from '@/spots/hooks/useSpots';
import { notifySpotMerge } from '@/spots/sync/spot-owner';
import { HOUR_MS } from '@/time/durations';
import { setUnits } from '@/units/useUnits';
import { WidgetsScreen } from '@/widgets/components/WidgetsScreen';
import { useWidgetEffects } from '@/widgets/hooks/useWidgetEffects';
import { drawWidgets, refreshWidgets } from '@/widgets/update-widgets';
import { getWidgetSpot, selectWidgetSpot } from '@/widgets/widget-spot';
import { KAI, NOA, signInTestUser } from '../support/account';
import { createTides, createWind } from '../support/conditions';
import { hangRequest, installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
import { createWrapper, renderScreens } from '../support/render';
import { createTestServices } from '../support/services';
import { addTestSpot } from '../support/spots';

const ROUTES = {
  'GET /predictions': createForecastResponse(),
  'GET /tides': createTides(),
  'GET /wind': createWind(),
};

function createService({ hasWidgets = true } = {}) {
  const shownTextByKind: Partial<Record<WidgetKind, string>> = {};
  const service: WidgetService = {
    hasTimeline: false,
    hasWidgets: async () => hasWidgets,
    showFrames: async (kind, frames) => void (shownTextByKind[kind] = JSON.stringify(frames[0])),
  };
  return { service, shownTextByKind };
}

/** Leaves only what is stored on the device, as a new process finds it. */
async function restartProcess() {
  await jest.advanceTimersByTimeAsync(1);
  queryClient.clear();
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

describe('refreshWidgets', () => {
  it('draws all four widgets, which open the spot', async () => {
    installFakeApi(ROUTES);
    const { id } = addTestSpot();
    const { service, shownTextByKind } = createService();
    await refreshWidgets(service);
    expect(Object.values(shownTextByKind)).toEqual(Array(4).fill(expect.stringContaining(`spots/${id}`)));
  });

  it('sends no request for a rider without widgets', async () => {
    const requests = installFakeApi(ROUTES);
    addTestSpot();
    await refreshWidgets(createService({ hasWidgets: false }).service);
    expect(requests).toEqual([]);
  });

  it('requests the forecast with the filters of the spot', async () => {
    const requests = installFakeApi(ROUTES);
    updateSpot(addTestSpot().id, { filters: { minQuality: 6 } });
    await refreshWidgets(createService().service);
    expect(requests.find(({ url }) => url === '/predictions')?.params).toMatchObject({ minWakeQuality: 6 });
  });

  it('draws the new forecast instead of the stored one in a new process', async () => {
    installFakeApi(ROUTES);
    addTestSpot();
    const { service, shownTextByKind } = createService();
    await refreshWidgets(service);
    await restartProcess();
    jest.setSystemTime(NOW_MS + HOUR_MS / 4);
    installFakeApi({ 'GET /predictions': createForecastResponse([createPrediction(40)]) });
    await refreshWidgets(service);
    expect(shownTextByKind.boat).toContain('2:42 PM');
  });

  it('draws the stored tide in a new process while the network hangs', async () => {
    installFakeApi(ROUTES);
    addTestSpot();
    const { service, shownTextByKind } = createService();
    await refreshWidgets(service);
    await restartProcess();
    jest.setSystemTime(NOW_MS + 28 * HOUR_MS);
    installFakeApi({ 'GET /predictions': hangRequest });
    void refreshWidgets(service);
    await waitFor(() => expect(shownTextByKind.tide).toContain('10.0 ft'));
  });

  it('keeps the unsaved changes of the running app', async () => {
    installFakeApi(ROUTES);
    const spot = addTestSpot();
    await refreshWidgets(createService().service);
    expect(getWidgetSpot()).toMatchObject({ id: spot.id });
  });
});

describe('the spot of the widgets', () => {
  beforeEach(() => void installFakeApi());

  it('is chosen in Settings', async () => {
    addTestSpot();
    addTestSpot({ name: 'Alki' });
    renderScreens({ index: WidgetsScreen });
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Alki/ })));
    expect(getWidgetSpot()).toMatchObject({ name: 'Alki' });
  });

  it('is not replaced by another when it is deleted', () => {
    addTestSpot();
    const { id } = addTestSpot({ name: 'Alki' });
    selectWidgetSpot(id);
    deleteSpot(id);
    expect(getWidgetSpot()).toBe('deleted');
  });

  it('follows a merge into a spot of the account', () => {
    addTestSpot();
    const { id } = addTestSpot({ name: 'Alki' });
    selectWidgetSpot('duplicate-id');
    notifySpotMerge('duplicate-id', id);
    expect(getWidgetSpot()).toMatchObject({ name: 'Alki' });
  });

  it('is hidden when another account signs in', async () => {
    await signInTestUser(KAI);
    selectWidgetSpot(addTestSpot().id);
    await signInTestUser(NOA);
    addTestSpot({ name: 'Alki' });
    const { service, shownTextByKind } = createService();
    await drawWidgets(service);
    expect(shownTextByKind.boat).toContain('ALKI');
  });
});

describe('while the app runs', () => {
  function renderEffects(service: WidgetService) {
    installFakeApi(ROUTES);
    addTestSpot();
    renderHook(useWidgetEffects, { wrapper: createWrapper(createTestServices({ widgets: service })) });
  }

  it('redraws in new units', async () => {
    const { service, shownTextByKind } = createService();
    renderEffects(service);
    await waitFor(() => expect(shownTextByKind.tide).toContain('2.6 ft'));
    await act(async () => setUnits({ height: 'm' }));
    await waitFor(() => expect(shownTextByKind.tide).toContain('0.79 m'));
  });

  it('draws when the rider leaves, for a widget that is about to be added', async () => {
    const { service, shownTextByKind } = createService({ hasWidgets: false });
    renderEffects(service);
    act(() => focusManager.setFocused(false));
    await waitFor(() => expect(shownTextByKind.boat).toContain('WEST POINT'));
  });
});
