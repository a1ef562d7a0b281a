import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useIncomingFiles } from '@/components/import/useIncomingFiles';
import { useColors, useIsMotionReduced } from '@/components/ui/theme';

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const isMotionReduced = useIsMotionReduced();
  useEffect(() => hideSplashScreen(), []);
  useIncomingFiles();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.backdrop },
      }}
    />
  );
}
