export { CrashScreen as ErrorBoundary } from '@/components/feature/shell/CrashScreen';
export { RootLayout as default } from '@/components/feature/shell/RootLayout';

/** Puts the project list under a screen that a link opens on a cold start. */
export const unstable_settings = { anchor: 'index' };
