import { execFileSync } from 'node:child_process';
import { WIDGET_KINDS } from '@/services/widgets';
import { HEADLESS_EXPO_ENVIRONMENT } from '../../dev/expo-environment';

const SETTINGS = {
  BUILD_NUMBER: '42',
  EAS_PROJECT_ID: 'project-id',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
};

type XmlElement = { $: Record<string, string> };

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, ...HEADLESS_EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', ...SETTINGS },
  }),
);
const { ios, android } = config._internal.modResults;

it('hands the project id to the app, for push tokens', () => {
  expect(config.extra.eas.projectId).toBe('project-id');
});

describe('iOS', () => {
  const { infoPlist, entitlements } = ios;

  it('takes the build number from the settings', () => {
    expect(infoPlist.CFBundleVersion).toBe('42');
  });

  it.each(['NSMotionUsageDescription', 'NSLocationWhenInUseUsageDescription'])('explains %s', (key) => {
    expect(infoPlist[key]).toContain('Wakefront');
  });

  it.each([
    'NSMicrophoneUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
  ])('omits %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  it('runs location, audio and the widget refresh in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['location', 'audio', 'processing']));
  });

  it('permits the background task', () => {
    expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('may send time-sensitive alerts', () => {
    expect(entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  it('includes AsyncStorage in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('declares every kind of widget', () => {
    expect(infoPlist.Voltra_WidgetIds).toEqual(WIDGET_KINDS);
  });

  it('shares an app group with the widgets', () => {
    expect(entitlements['com.apple.security.application-groups']).toEqual([
      `group.${config.ios.bundleIdentifier}`,
    ]);
  });
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = manifest['uses-permission']
    .filter(({ $ }: XmlElement) => $['tools:node'] !== 'remove')
    .map(({ $ }: XmlElement) => $['android:name']?.replace('android.permission.', ''));

  it('takes the version code from the settings', () => {
    expect(config.android.versionCode).toBe(42);
  });

  it('contains the Maps key', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  it.each([
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'SCHEDULE_EXACT_ALARM',
  ])('requests %s', (permission) => {
    expect(permissions).toContain(permission);
  });

  it.each(['RECORD_AUDIO', 'ACCESS_BACKGROUND_LOCATION', 'ACTIVITY_RECOGNITION', 'SYSTEM_ALERT_WINDOW'])(
    'does not request %s',
    (permission) => {
      expect(permissions).not.toContain(permission);
    },
  );

  it('backs up by its own rules', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('keeps its activity through a change of text size', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toContain('fontScale');
  });

  it('declares a receiver for every kind of widget', () => {
    const receiverNames = application.receiver.map(({ $ }: XmlElement) => $['android:name']);
    expect(receiverNames).toEqual(['.widget.Boat', '.widget.Tide', '.widget.Wind', '.widget.Combined']);
  });
});
