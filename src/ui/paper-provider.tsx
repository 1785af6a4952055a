import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ComponentProps, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, PaperProvider, ThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import type { IconName } from './components/icon';
import { DialogHost } from './dialogs/dialog-host';
import { getColors } from './theme';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

function createPaperTheme(isDark: boolean, isMotionReduced: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { primary, onPrimary, primaryContainer, surface, text, secondaryText, ...colors } = getColors(isDark);
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary,
      onPrimary,
      primaryContainer,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: primary,
      background: colors.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: colors.background,
      onSurfaceVariant: secondaryText,
      outline: secondaryText,
      outlineVariant: colors.divider,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.inversePrimary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function ThemedPaperProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createPaperTheme(isDark, isMotionReduced), [isDark, isMotionReduced]);
  // `PaperProvider` resets `animation.scale` of a custom theme to 1, so `ThemeProvider` applies the theme again.
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider theme={theme}>
        <DialogHost>{children}</DialogHost>
      </ThemeProvider>
    </PaperProvider>
  );
}
