import { type ConfigPlugin, withPlugins } from 'expo/config-plugins';

/** The shortest period that Android accepts. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;
const LOCK_SCREEN_FAMILIES = ['accessoryRectangular', 'accessoryCircular', 'accessoryInline'];

/** `id` is a `WidgetKind`. Changing an `id` or an `androidName` removes the widget from riders' screens. */
const WIDGETS = [
  {
    id: 'boat',
    androidName: 'Boat',
    label: 'Next Boat',
    description: 'When the next wake reaches your spot.',
    iosFamilies: ['systemSmall', 'accessoryRectangular', 'accessoryInline'],
    isWide: false,
  },
  {
    id: 'tide',
    androidName: 'Tide',
    label: 'Tide',
    description: 'The tide at your spot, also offline.',
    iosFamilies: ['systemSmall', ...LOCK_SCREEN_FAMILIES],
    isWide: false,
  },
  {
    id: 'wind',
    androidName: 'Wind',
    label: 'Wind',
    description: 'The wind at your spot, now and for the next hours.',
    iosFamilies: ['systemSmall', ...LOCK_SCREEN_FAMILIES],
    isWide: false,
  },
  {
    id: 'combined',
    androidName: 'Combined',
    label: 'Board',
    description: 'Wakes, tide and wind together.',
    iosFamilies: ['systemMedium', 'accessoryRectangular'],
    isWide: true,
  },
];

/** Adds the iOS widget extension, the Android widget receivers and the background task that refreshes both. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    'expo-background-task',
    [
      '@use-voltra/ios-client',
      {
        targetName: 'WakefrontWidgets',
        groupIdentifier: `group.${config.ios?.bundleIdentifier}`,
        widgets: WIDGETS.map(({ id, label, description, iosFamilies }) => ({
          id,
          displayName: label,
          description,
          supportedFamilies: iosFamilies,
          initialStatePath: './plugins/widget-initial-state.tsx',
        })),
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: WIDGETS.map(({ id, androidName, label, description, isWide }) => ({
          name: androidName,
          label,
          description,
          minWidth: isWide ? '250dp' : '110dp',
          minHeight: '110dp',
          targetCellWidth: isWide ? 4 : 2,
          targetCellHeight: 2,
          resizeMode: 'horizontal',
          previewImage: `./assets/widgets/${id}.png`,
          updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
        })),
      },
    ],
  ]);

export default withWidgets;
