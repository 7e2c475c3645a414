import { screen } from '@testing-library/react-native';
import { WelcomeScreen } from '@/welcome/components/WelcomeScreen';
import { renderScreens } from '../support/render';

describe('WelcomeScreen', () => {
  it.each(['Stay 300 ft off every hull', 'Never cross a bow', 'Treat every prediction as uncertain'])(
    'states "%s"',
    (rule) => {
      renderScreens({ index: WelcomeScreen });
      expect(screen.getByText(rule)).toBeOnTheScreen();
    },
  );
});
