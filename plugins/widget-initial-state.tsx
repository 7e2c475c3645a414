// What an iOS widget shows before the app has ever run. Voltra's plugin renders it during `expo prebuild`.
import { Voltra, type WidgetVariants } from '@use-voltra/ios-client';
import { darkTheme } from '../src/ui/theme';

const homeScreenView = (
  <Voltra.VStack style={{ width: '100%', height: '100%', padding: 13, backgroundColor: darkTheme.surface }}>
    <Voltra.Text style={{ fontSize: 15, fontWeight: 'bold', color: darkTheme.accent, textAlign: 'center' }}>
      Open Wakefront to add your spot
    </Voltra.Text>
  </Voltra.VStack>
);

const lockScreenView = (
  <Voltra.Text style={{ fontSize: 11, color: darkTheme.label }}>Open Wakefront</Voltra.Text>
);

const initialState: WidgetVariants = {
  systemSmall: homeScreenView,
  systemMedium: homeScreenView,
  accessoryRectangular: lockScreenView,
  accessoryCircular: lockScreenView,
  accessoryInline: lockScreenView,
};

export default initialState;
