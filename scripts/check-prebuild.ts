// Generates both native projects in a temporary copy of the app, which needs no SDK, and checks the files that
// plugins write. tests/config/ checks the manifests.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { HEADLESS_EXPO_ENVIRONMENT } from '../dev/expo-environment';
import { WIDGET_KINDS } from '../src/services/widgets';

const COPIED_PATHS = ['app.config.ts', 'assets', 'babel.config.js', 'package.json', 'plugins', 'src'];

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EAS_PROJECT_ID: '00000000-0000-0000-0000-000000000000',
  BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'ABCDE12345',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
  GOOGLE_SERVICES_FILE: './google-services.json',
};

const EXPECTED_TEXTS_BY_PATH: Record<string, string[]> = {
  'android/app/build.gradle': ['versionCode 42', 'signingConfig signingConfigs.release'],
  'android/app/src/main/res/xml/backup_rules.xml': ['path="RKStorage"'],
  'android/app/src/main/res/xml/data_extraction_rules.xml': [
    '<cloud-backup>',
    '<device-transfer>',
    'path="RKStorage"',
  ],
  ...Object.fromEntries(
    WIDGET_KINDS.map((kind) => [
      `android/app/src/main/res/xml/widgetprovider_${kind}.xml`,
      ['android:updatePeriodMillis="1800000"', `@drawable/${kind}_preview`],
    ]),
  ),
  'ios/Podfile': ["target 'WakefrontWidgets'"],
  'ios/Wakefront.xcodeproj/project.pbxproj': ['WakefrontWidgets.appex', 'ABCDE12345'],
  'ios/WakefrontWidgets/Info.plist': ['com.apple.widgetkit-extension', '<string>42</string>'],
  'ios/WakefrontWidgets/WakefrontWidgets.entitlements': ['<string>group.'],
  'ios/WakefrontWidgets/VoltraWidgetBundle.swift': [
    ...WIDGET_KINDS.map((kind) => `"${kind}"`),
    '.accessoryCircular',
  ],
  'ios/WakefrontWidgets/VoltraWidgetInitialStates.swift': ['Open Wakefront'],
};

function runPrebuild(
  directory: string,
  settings: Record<string, string>,
): { isSuccessful: boolean; output: string } {
  const { status, stdout, stderr } = spawnSync('npx', ['expo', 'prebuild', '--no-install', '--clean'], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, ...HEADLESS_EXPO_ENVIRONMENT, ...settings },
  });
  return { isSuccessful: status === 0, output: stdout + stderr };
}

const directory = mkdtempSync(join(tmpdir(), 'wakefront-prebuild-'));
try {
  for (const path of COPIED_PATHS) cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  writeFileSync(join(directory, SETTINGS.GOOGLE_SERVICES_FILE), '{}');

  const incompleteRun = runPrebuild(directory, { ...SETTINGS, GOOGLE_MAPS_ANDROID_API_KEY: '' });
  assert(!incompleteRun.isSuccessful, 'Prebuild succeeded without GOOGLE_MAPS_ANDROID_API_KEY');
  assert.match(incompleteRun.output, /GOOGLE_MAPS_ANDROID_API_KEY is not set/);

  const completeRun = runPrebuild(directory, SETTINGS);
  assert(completeRun.isSuccessful, completeRun.output);
  for (const [path, expectedTexts] of Object.entries(EXPECTED_TEXTS_BY_PATH)) {
    const content = readFileSync(join(directory, path), 'utf8');
    for (const text of expectedTexts) assert(content.includes(text), `${path} does not contain ${text}`);
  }
  console.log('Both native projects contain the widgets, the build number, signing and the backup rules');
} finally {
  rmSync(directory, { recursive: true });
}
