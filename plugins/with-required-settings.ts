import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

type Platform = 'ios' | 'android';

const SHARED_SETTING_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EAS_PROJECT_ID',
  'BUILD_NUMBER',
];

const SETTING_NAMES_BY_PLATFORM: Record<Platform, string[]> = {
  ios: [...SHARED_SETTING_NAMES, 'APPLE_TEAM_ID'],
  android: [...SHARED_SETTING_NAMES, 'GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_SERVICES_FILE'],
};

/** Google Play's limit for `versionCode`. */
const MAX_BUILD_NUMBER = 2_100_000_000;

function describeProblem(name: string, value: string | undefined): string | null {
  if (!value?.trim()) return `${name} is not set`;
  if (name.endsWith('_URL') && !(URL.canParse(value) && value.startsWith('https://')))
    return `${name} must be an https URL, but is "${value}"`;
  if (name === 'BUILD_NUMBER' && !(/^[1-9]\d*$/.test(value) && Number(value) <= MAX_BUILD_NUMBER))
    return `${name} must be an integer from 1 to ${MAX_BUILD_NUMBER}, but is "${value}"`;
  return null;
}

/** Throws one error that names every missing or invalid setting of `platform`. */
export function assertSettings(platform: Platform, environment: Record<string, string | undefined>): void {
  const problems = SETTING_NAMES_BY_PLATFORM[platform].flatMap(
    (name) => describeProblem(name, environment[name]) ?? [],
  );
  if (problems.length > 0)
    throw new Error(`Invalid ${platform} build settings (see .env.example): ${problems.join('; ')}`);
}

/** Checks in a mod, which only `expo prebuild` runs, so that type checks and bundle exports need no settings. */
const withRequiredSettings: ConfigPlugin = (config) => {
  for (const platform of ['ios', 'android'] as const) {
    config = withDangerousMod(config, [
      platform,
      (projectConfig) => {
        assertSettings(platform, process.env);
        return projectConfig;
      },
    ]);
  }
  return config;
};

export default withRequiredSettings;
