import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { queryClient } from '@/api/query-client';
import { HeadlineCard } from '@/forecast/components/HeadlineCard';
import type { NewSpot } from '@/spots/spot';
import { installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction, NOW_MS } from '../support/predictions';
import { renderWithServices } from '../support/render';
import { addTestSpot } from '../support/spots';

function renderHeadline(overrides: Partial<NewSpot> = {}) {
  return renderWithServices(<HeadlineCard spot={{ ...addTestSpot(overrides) }} />);
}

function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  setFontScale(1);
});

describe('HeadlineCard', () => {
  it('shows the arrival time with its countdown', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    renderHeadline();
    expect(await screen.findByText('2:20 PM, in 18 min')).toBeOnTheScreen();
  });

  it('gives the countdown its own line with large text', async () => {
    setFontScale(2);
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    renderHeadline();
    expect(await screen.findByText('in 18 min')).toBeOnTheScreen();
  });

  it('shows the time in the zone of the spot', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    renderHeadline({ lat: 49.277, lon: -123.22 });
    expect(await screen.findByText('3:20 PM PDT, in 18 min')).toBeOnTheScreen();
  });

  it('reads "Arriving now" from the arrival', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse([createPrediction(-1)]) });
    renderHeadline();
    expect(await screen.findByText('Arriving now')).toBeOnTheScreen();
  });

  it('marks a sailing that has not departed', async () => {
    installFakeApi({
      'GET /predictions': createForecastResponse([createPrediction(18, { source: 'schedule' })]),
    });
    renderHeadline();
    expect(await screen.findByText(/^Scheduled/)).toBeOnTheScreen();
  });

  it('has its own headline when the server is unreachable', async () => {
    installFakeApi();
    renderHeadline();
    expect(await screen.findByText('No current ship forecast')).toBeOnTheScreen();
  });

  it('shows the cached headline before any network response', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse() });
    const firstRun = renderHeadline();
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain('predictions'));
    firstRun.unmount();
    queryClient.clear();

    installFakeApi({ 'GET /predictions': () => new Promise(() => undefined) });
    renderHeadline();
    expect(await screen.findByText('2:20 PM, in 18 min')).toBeOnTheScreen();
  });
});
