export { FatalErrorScreen as ErrorBoundary } from '@/components/app/FatalErrorScreen';
export { RootLayout as default } from '@/components/app/RootLayout';

// Puts the tabs under a screen that a link or a shared file opens.
export const unstable_settings = { anchor: '(tabs)' };
