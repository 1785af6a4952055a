import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarOutlet } from '../snackbar';
import { MAX_CONTENT_WIDTH, SPACING, useColors } from '../theme';

interface ScreenFrameProps {
  header?: ReactNode;
  /** Stays at the bottom, below the content and the snackbar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The background, safe areas, header and footer. It does not require a navigator. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactElement {
  const colors = useColors();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.background }]}>
      <View style={styles.column}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

/** The frame of a route. The focused route shows the snackbar. */
export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ScreenFrame {...frameProps}>
      {children}
      {isFocused && <SnackbarOutlet />}
    </ScreenFrame>
  );
}

export const screenStyles = StyleSheet.create({
  /** The `contentContainerStyle` of a screen's scroll view. */
  content: { gap: SPACING.medium, paddingHorizontal: SPACING.large, paddingBottom: SPACING.large },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: { gap: SPACING.small, padding: SPACING.large, paddingTop: SPACING.medium },
});
