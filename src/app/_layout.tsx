export { CrashScreen as ErrorBoundary } from '@/shell/FailureScreens';
export { RootLayout as default } from '@/shell/RootLayout';

// A screen opened by a link or a notification gets the tabs beneath it, so that Back has a target.
export const unstable_settings = { anchor: '(tabs)' };
