import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { type MD3Theme, PaperProvider, ThemeProvider, useTheme } from 'react-native-paper';

import { DialogHost } from './dialogs/dialog-host';
import { getColors } from './theme';

/** Sets the colors that Paper's `Switch` and `Modal` read. */
function createPaperTheme(baseTheme: MD3Theme): MD3Theme {
  const { primary, backdrop } = getColors(baseTheme.dark);
  return { ...baseTheme, colors: { ...baseTheme.colors, primary, backdrop } };
}

/** Applies the app's colors to Paper's default theme, which follows the system's dark mode and reduced motion. */
function ColorThemeProvider({ children }: PropsWithChildren): ReactElement {
  const baseTheme = useTheme();
  const theme = useMemo(() => createPaperTheme(baseTheme), [baseTheme]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}

export function ThemedPaperProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <PaperProvider>
      <ColorThemeProvider>
        <DialogHost>{children}</DialogHost>
      </ColorThemeProvider>
    </PaperProvider>
  );
}
