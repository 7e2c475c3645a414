export const OFFLINE_EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Metro cannot serve a split bundle from outside a dev project's root. `import()` still evaluates on demand.
  EXPO_NO_METRO_LAZY: '1',
};

/** Headless mode hides the QR code, which only a phone needs. */
export const HEADLESS_EXPO_ENVIRONMENT = { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };
