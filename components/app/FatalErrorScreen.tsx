import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/components/ui/ThemeProvider';

/** Replaces the whole app after a failed start-up or a render error. It never resets any data. */
export function FatalErrorScreen({
  error,
  retry,
}: {
  error: unknown;
  retry: () => void;
}): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <KeyboardProvider>
      <ThemeProvider>
        <Screen header={<Header title="Fieldquill" />}>
          <ErrorState error={error} onRetry={retry} />
        </Screen>
      </ThemeProvider>
    </KeyboardProvider>
  );
}
