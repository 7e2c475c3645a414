import { TurboModuleRegistry } from 'react-native';
import { deviceWidgets } from '@/services/widgets-device/platform-widgets.ios';
import { MINUTE_MS } from '@/time/durations';
import { NOW_MS } from '../support/predictions';
import { refreshTestWidgets } from './support';

jest.mock('expo-linking', () => ({ createURL: (path: string) => `wakefront://${path}` }));

type NativeEntry = { date: number; json: string; deepLinkUrl: string };

const entriesByKind: Record<string, NativeEntry[]> = {};

// Only the native module is replaced, so Voltra's own renderer serializes every frame.
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({
  getActiveWidgets: async () => [{ name: 'boat' }],
  scheduleWidget: async (kind: string, json: string) => void (entriesByKind[kind] = JSON.parse(json).entries),
} as never);

it.each([
  ['boat', ['systemSmall', 'accessoryRectangular', 'accessoryInline']],
  ['tide', ['systemSmall', 'accessoryRectangular', 'accessoryCircular', 'accessoryInline']],
  ['wind', ['systemSmall', 'accessoryRectangular', 'accessoryCircular', 'accessoryInline']],
  ['combined', ['systemMedium', 'accessoryRectangular']],
])('renders every family of %s in every entry', async (kind, families) => {
  await refreshTestWidgets(deviceWidgets);
  for (const { json } of entriesByKind[kind]!)
    expect(Object.keys(JSON.parse(json))).toEqual(expect.arrayContaining(families));
});

it('counts down until the arrival, and no longer', async () => {
  await refreshTestWidgets(deviceWidgets);
  const [firstEntry, secondEntry] = entriesByKind.boat!;
  expect(firstEntry?.json).toContain('in {time}');
  expect(secondEntry).toMatchObject({
    date: NOW_MS + 18 * MINUTE_MS,
    json: expect.stringContaining('Arriving now'),
  });
});

it('links to the spot', async () => {
  const { id } = await refreshTestWidgets(deviceWidgets);
  expect(entriesByKind.tide?.[0]?.deepLinkUrl).toBe(`wakefront://spots/${id}`);
});

it('escapes Markdown in the name of a spot', async () => {
  await refreshTestWidgets(deviceWidgets, '*Secret*');
  expect(entriesByKind.boat?.[0]?.json).toContain(JSON.stringify('\\*SECRET\\*'));
});
