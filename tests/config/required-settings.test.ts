import { assertSettings } from '../../plugins/with-required-settings';

jest.mock('expo/config-plugins', () => ({}));

const IOS_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EAS_PROJECT_ID: 'project-id',
  BUILD_NUMBER: '42',
  APPLE_TEAM_ID: 'ABCDE12345',
};

it('accepts an iOS build without the Android settings', () => {
  expect(() => assertSettings('ios', IOS_SETTINGS)).not.toThrow();
});

it.each(Object.keys(IOS_SETTINGS))('names %s when it is empty', (name) => {
  expect(() => assertSettings('ios', { ...IOS_SETTINGS, [name]: '' })).toThrow(`${name} is not set`);
});

it('names every missing setting in one error', () => {
  expect(() => assertSettings('android', IOS_SETTINGS)).toThrow(
    'GOOGLE_MAPS_ANDROID_API_KEY is not set; GOOGLE_SERVICES_FILE is not set',
  );
});

it.each(['http://api.example.com', 'api.example.com'])('rejects the server address %s', (url) => {
  expect(() => assertSettings('ios', { ...IOS_SETTINGS, EXPO_PUBLIC_API_URL: url })).toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL',
  );
});

it.each(['0', '1.2', '2100000001'])('rejects the build number %s', (buildNumber) => {
  expect(() => assertSettings('ios', { ...IOS_SETTINGS, BUILD_NUMBER: buildNumber })).toThrow(
    'BUILD_NUMBER must be an integer',
  );
});
