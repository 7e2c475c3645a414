import { render, screen } from '@testing-library/react-native';
import { StaleForecastBanner } from '@/forecast/components/StaleForecastBanner';
import { NOW_MS } from '../support/predictions';

it.each([
  ['delayed', NOW_MS, 'Ship feed delayed'],
  ['offline', NOW_MS, 'Offline · forecast as of 2:02 PM'],
  ['offline', 0, 'Offline'],
] as const)(
  'describes the state %s with receivedTimeMs %d as "%s"',
  (state, receivedTimeMs, expectedText) => {
    const forecast = { state, receivedTimeMs };
    render(<StaleForecastBanner forecast={forecast} timeZone="America/Los_Angeles" nowMs={NOW_MS} />);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
