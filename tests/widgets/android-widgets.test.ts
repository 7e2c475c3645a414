import { AppRegistry } from 'react-native';
import { deviceWidgets, registerUpdateListener } from '@/services/widgets-device/platform-widgets.android';
import { refreshTestWidgets } from './support';

type NativeTree = { type: string; props: Record<string, unknown>; children: NativeTree[] };

const mockTreeByName: Record<string, NativeTree> = {};

jest.mock('expo-linking', () => ({ createURL: (path: string) => `wakefront://${path}` }));
// Only the native module is replaced, so the library itself builds every tree. It finds the module on import.
jest.mock('react-native-android-widget', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    getWidgetInfo: async () => [{ widgetId: 1, width: 160, height: 180 }],
    drawWidgetById: ({ light }: { light: NativeTree }, name: string) => (mockTreeByName[name] = light),
  };
  return jest.requireActual('react-native-android-widget');
});

function listViews(tree: NativeTree): NativeTree[] {
  return [tree, ...tree.children.flatMap(listViews)];
}

it('draws all four widgets', async () => {
  await refreshTestWidgets(deviceWidgets);
  expect(Object.keys(mockTreeByName)).toEqual(['Boat', 'Tide', 'Wind', 'Combined']);
});

it('states the age of a wake in place of a countdown, also for TalkBack', async () => {
  await refreshTestWidgets(deviceWidgets);
  expect(mockTreeByName.Boat?.props.accessibilityLabel).toBe(
    'WEST POINT, 2:20 PM, as of 2:02 PM, Pacific Meridian, 7',
  );
});

it('links to the spot', async () => {
  const { id } = await refreshTestWidgets(deviceWidgets);
  expect(mockTreeByName.Wind?.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: `wakefront://spots/${id}` },
  });
});

it('draws the tide curve as wide as the widget', async () => {
  await refreshTestWidgets(deviceWidgets);
  const curve = listViews(mockTreeByName.Tide!).find(({ type }) => type === 'SvgWidget');
  expect(curve?.props.svgString).toContain('width="160"');
});

it('shares the width equally between the wind bars', async () => {
  await refreshTestWidgets(deviceWidgets);
  const bars = mockTreeByName.Wind!.children.at(-1)!.children;
  expect(bars.map(({ props }) => props.weight)).toEqual([1, 1, 1, 1, 1, 1]);
});

it.each([
  ['WIDGET_ADDED', 1],
  ['WIDGET_UPDATE', 1],
  ['WIDGET_DELETED', 0],
])('handles %s with %i refresh', async (widgetAction, expectedCount) => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const listener = jest.fn(async () => undefined);
  registerUpdateListener(listener);
  await registerHeadlessTask.mock.lastCall![1]()({ widgetAction });
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
