export { RootNavigator as default } from '@/features/navigation/components/RootNavigator';
export { ErrorScreen as ErrorBoundary } from '@/features/startup/components/ErrorScreen';

// A link that starts the app has no back stack, so the tabs go beneath its screen.
export const unstable_settings = { anchor: '(tabs)' };
