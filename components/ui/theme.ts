import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/typography';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useIsMotionReduced(): boolean {
  return useTheme().animation.scale === 0;
}

function createPaperTheme(baseTheme: MD3Theme, colors: Colors): Omit<MD3Theme, 'animation'> {
  // Without `animation`, PaperProvider derives it from the system's reduced motion setting.
  const { animation: _animation, ...theme } = baseTheme;
  return {
    ...theme,
    fonts: configureFonts({
      config: { fontFamily: TEXT_STYLES.body.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.backdrop,
      surface: colors.bar,
      onSurface: colors.text,
      surfaceVariant: colors.divider,
      onSurfaceVariant: colors.mutedText,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inverseAccent,
      outline: colors.border,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.scrim,
    },
  };
}

const LIGHT_THEME = {
  colors: LIGHT_COLORS,
  paperTheme: createPaperTheme(MD3LightTheme, LIGHT_COLORS),
};
const DARK_THEME = { colors: DARK_COLORS, paperTheme: createPaperTheme(MD3DarkTheme, DARK_COLORS) };

export function useSystemTheme(): typeof LIGHT_THEME {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}
