import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { type ComponentProps, type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { type MD3Theme, PaperProvider, ThemeProvider, useTheme } from 'react-native-paper';

import type { IconName } from './components/icon';
import { DialogHost } from './dialogs/dialog-host';
import { getColors } from './theme';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};

function createPaperTheme(baseTheme: MD3Theme): MD3Theme {
  const { primary, onPrimary, primaryContainer, surface, text, secondaryText, ...colors } = getColors(baseTheme.dark);
  return {
    ...baseTheme,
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

/** Applies the app's colors to Paper's default theme, which follows the system's dark mode and reduced motion. */
function ColorThemeProvider({ children }: PropsWithChildren): ReactElement {
  const baseTheme = useTheme();
  const theme = useMemo(() => createPaperTheme(baseTheme), [baseTheme]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

export function ThemedPaperProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <PaperProvider settings={PAPER_SETTINGS}>
      <ColorThemeProvider>
        <DialogHost>{children}</DialogHost>
      </ColorThemeProvider>
    </PaperProvider>
  );
}
