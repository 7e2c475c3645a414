/** Lets the Expo CLI start without internet. Headless mode also hides the QR code, which only a phone needs. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
export const HEADLESS_EXPO_ENVIRONMENT = { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };
