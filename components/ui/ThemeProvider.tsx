import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { ColorsContext, useSystemTheme } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, paperTheme } = useSystemTheme();
  return (
    <ColorsContext value={colors}>
      <StatusBar style="auto" />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ColorsContext>
  );
}
