import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { TideCard } from '@/tides/components/TideCard';
import { useTideCursor } from '@/tides/hooks/useTideCursor';
import { toTideTimeline } from '@/tides/tide-timeline';
import { MINUTE_MS, SECOND_MS } from '@/time/durations';
import { CONDITIONS_TIME_MS, createTides } from '../support/conditions';
import { hangRequest, installFakeApi } from '../support/fake-api';
import { createForecastResponse, createPrediction } from '../support/predictions';
import { renderWithServices } from '../support/render';
import { addTestSpot } from '../support/spots';

/** The chart is 360 points wide, so an hour is 15. */
const CHART_WIDTH = 360;
const POINTS_PER_HOUR = 15;

const mockRecordRender = jest.fn();

/** Wraps a module's component in React's profiler. */
function mockProfiledModule(name: string) {
  const { createElement, Profiler } = jest.requireActual('react');
  const actual = jest.requireActual(`@/tides/components/${name}`);
  const onRender = (id: string) => mockRecordRender(id);
  return {
    [name]: (props: object) =>
      createElement(Profiler, { id: name, onRender }, createElement(actual[name], props)),
  };
}

jest.mock('@/tides/components/TideReadout', () => mockProfiledModule('TideReadout'));
jest.mock('@/tides/components/TideCursorControl', () => mockProfiledModule('TideCursorControl'));
jest.mock('@/tides/components/TideDays', () => mockProfiledModule('TideDays'));
jest.mock('@/tides/components/TideMarks', () => mockProfiledModule('TideMarks'));
jest.mock('@/tides/components/AlmanacRow', () => mockProfiledModule('AlmanacRow'));
jest.mock('@/tides/components/TideLegend', () => mockProfiledModule('TideLegend'));

function advanceTime(durationMs = SECOND_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function CardWithCursor({ spot, timeline }) {
  return <TideCard spot={spot} timeline={timeline} cursor={useTideCursor(timeline)} />;
}

async function renderCard(tides = createTides()) {
  const { services } = renderWithServices(
    <CardWithCursor spot={addTestSpot()} timeline={toTideTimeline(tides)!} />,
  );
  fireEvent(screen.getByTestId('tide-chart'), 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  await advanceTime();
  return services;
}

async function dragByHours(hours: number) {
  const translationX = -hours * POINTS_PER_HOUR;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('tide-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers({ now: CONDITIONS_TIME_MS });
  installFakeApi();
});
afterEach(() => jest.useRealTimers());

describe('the tide card', () => {
  it('starts on the present tide and current', async () => {
    await renderCard();
    expect(screen.getByText('Now · flood 0.9 kn · slack 6:00 PM')).toBeOnTheScreen();
  });

  it('reports that no current station is in range', async () => {
    await renderCard(createTides({ current: null }));
    expect(screen.getByText('No current station nearby')).toBeOnTheScreen();
  });

  it('reads the tide at the dragged time', async () => {
    await renderCard();
    await dragByHours(7);
    expect(screen.getByText('5.0 ft falling')).toBeOnTheScreen();
  });

  it('shows the moon of the day that is dragged to', async () => {
    await renderCard();
    await dragByHours(48);
    expect(screen.getByText('Waxing 11%')).toBeOnTheScreen();
  });

  it('clamps the cursor to the start of the first day', async () => {
    await renderCard();
    await dragByHours(-100);
    expect(screen.getByText('Sun, Jan 10 · 12:00 AM')).toBeOnTheScreen();
  });

  it.each([
    ['an hour', 1, 'selection'],
    ['a high', 5, 'impact'],
  ])('plays a haptic effect when the cursor crosses %s', async (_name, hours, effect) => {
    const { haptics } = await renderCard();
    await dragByHours(hours);
    expect(haptics.playEffect).toHaveBeenLastCalledWith(effect);
  });

  it('plays no haptic effect when the clock passes an hour', async () => {
    jest.setSystemTime(CONDITIONS_TIME_MS - 5 * MINUTE_MS);
    const { haptics } = await renderCard();
    await advanceTime(MINUTE_MS);
    await advanceTime();
    expect(haptics.playEffect).not.toHaveBeenCalled();
  });

  it('names the wake under the cursor', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse([createPrediction(63)]) });
    await renderCard();
    await dragByHours(1);
    expect(screen.getByText(/^Wake 3:05 PM · quality 7/)).toBeOnTheScreen();
  });

  it('names no wake of a forecast that is 20 min old', async () => {
    installFakeApi({ 'GET /predictions': createForecastResponse([createPrediction(63)]) });
    await renderCard();
    await dragByHours(1);
    installFakeApi({ 'GET /predictions': hangRequest });
    jest.setSystemTime(Date.now() + 19 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.queryByText(/^Wake 3:05 PM/)).toBeNull();
  });

  it('returns to the present', async () => {
    await renderCard();
    await dragByHours(48);
    fireEvent.press(screen.getByRole('button', { name: 'Now' }));
    await advanceTime();
    expect(screen.getByText(/^Now · /)).toBeOnTheScreen();
  });

  it('re-renders only the readout and its time label while scrubbing within a day', async () => {
    await renderCard();
    mockRecordRender.mockClear();
    for (const hours of [1, 2, 3]) await dragByHours(hours);
    expect(new Set(mockRecordRender.mock.calls.flat())).toEqual(
      new Set(['TideReadout', 'TideCursorControl']),
    );
  });

  it.each([
    ['increment', 'Sun, Jan 10 · 3:00 PM. Tide 5.0 ft and rising · high at 6:00\u00A0PM'],
    ['decrement', 'Sun, Jan 10 · 2:00 PM. Tide 2.5 ft and rising · high at 6:00\u00A0PM'],
    ['nextExtreme', 'Sun, Jan 10 · 6:00 PM. Tide 10.0 ft and falling · low at 12:00\u00A0AM'],
    ['nextDay', 'Mon, Jan 11 · 2:02 PM. Tide 2.6 ft and rising · high at 6:00\u00A0PM'],
  ])('handles the accessibility action %s', async (actionName, expectedText) => {
    await renderCard();
    const slider = screen.getByRole('adjustable', { name: 'Tide curve' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
    expect(slider).toHaveAccessibilityValue({ text: expectedText });
  });
});
