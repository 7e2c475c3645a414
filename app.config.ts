import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withGradleProperties,
} from 'expo/config-plugins';

const APP_IDENTIFIER = 'app.wakefront.mobile';
const BACKGROUND_COLOR = '#06111C';
const ACCENT_COLOR = '#3DDBD0';
/** Android's default of 6 MB is full after a few long recordings that wait for upload. iOS has no limit. */
const ANDROID_STORAGE_LIMIT_MB = 200;
/** A change of network at sea, of text size or of language, or a connected controller. */
const ANDROID_CONFIG_CHANGES = [
  'mcc',
  'mnc',
  'fontScale',
  'fontWeightAdjustment',
  'density',
  'locale',
  'layoutDirection',
  'navigation',
];

const COLLECTED_DATA = [
  { type: 'UserID', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'DeviceID', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'PreciseLocation', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'PurchaseHistory', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'OtherUserContent', isLinked: true, purpose: 'AppFunctionality' },
  { type: 'ProductInteraction', isLinked: false, purpose: 'Analytics' },
];

const REASONS_BY_ACCESSED_API = {
  // 1C8F.1 covers the app group, through which the app hands frames to its widgets.
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Wakefront',
  slug: 'wakefront',
  version: '1.2.0',
  scheme: 'wakefront',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: process.env.BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    // Lets a wake alert through a Focus.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, isLinked, purpose }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_ACCESSED_API).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: Number(process.env.BUILD_NUMBER) || undefined,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Without it expo-notifications sets inexact alarms on Android 12 and later, which delays reminders.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/with-storage-backup',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wakefront uses your location to drop a pin where you stand, and in on-water mode to show your boat and warn you near ships, also while your phone is locked.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // App Store Connect rejects a binary that links CoreMotion, as expo-location does, without this text.
        motionUsagePermission:
          'Wakefront’s location component can use motion data to tell whether you are moving. Wakefront does not ask for it or store it.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    './plugins/with-widgets',
    './plugins/with-release-signing',
    // Mods run in reverse order, so this check precedes any plugin that would fail on a missing value.
    './plugins/with-required-settings',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

const withStorageLimit: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });

/** Android recreates an activity on any change that it does not declare, which ends a ride and the speech engine. */
const withHandledConfigChanges: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const declaredChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [...new Set([...declaredChanges, ...ANDROID_CONFIG_CHANGES])].join(
      '|',
    );
    return manifestConfig;
  });

export default withHandledConfigChanges(withStorageLimit(config));
