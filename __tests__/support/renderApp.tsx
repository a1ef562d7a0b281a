import { configure, userEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';

import { DependenciesContext } from '@/components/app/contexts';
import { nativeViews } from '@/lib/adapters/nativeViews';
import type { DevicePorts } from '@/lib/ports/dependencies';
import { useDialogStore } from '@/store/dialogStore';
import { useToastStore } from '@/store/toastStore';

configure({ asyncUtilTimeout: 20_000 });

// renderRouter enables fake timers and does not disable them.
afterEach(() => jest.useRealTimers());

/** Launches the app at `initialUrl` on `device`, with the phone's own views. */
export function renderApp(device: DevicePorts, initialUrl = '/') {
  useToastStore.setState({ toast: null });
  useDialogStore.setState({ dialog: null });
  const dependencies = { device, views: nativeViews };
  return renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}
