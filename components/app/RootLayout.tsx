import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useSharingLifecycle } from '@/components/sharing/useSharingLifecycle';
import { DialogHost } from '@/components/ui/DialogHost';
import { OverlayHost } from '@/components/ui/Overlay';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_ASSETS } from '@/constants/typography';

import { ServicesContext } from './contexts';
import { FatalErrorScreen } from './FatalErrorScreen';
import { RenderErrorBoundary } from './RenderErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { useStartup } from './useStartup';

void preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const startup = useStartup();
  useSharingLifecycle(startup.status === 'ready' ? startup.context : null);

  // After a font error the app continues with the system font.
  if (startup.status === 'loading' || !(areFontsLoaded || fontError)) return null;
  if (startup.status === 'error') {
    return <FatalErrorScreen error={startup.error} retry={startup.retry} />;
  }
  return (
    <ServicesContext value={startup.context}>
      <RenderErrorBoundary context={startup.context}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <ThemeProvider>
              <OverlayHost>
                <RootNavigator />
                <DialogHost />
              </OverlayHost>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </RenderErrorBoundary>
    </ServicesContext>
  );
}
