import { createContext, type PropsWithChildren, type ReactElement, use, useCallback, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import type { Action } from './components/button';
import { RADIUS, SPACING } from './theme';

interface SnackbarContent {
  message: string;
  action?: Action;
}

interface SnackbarState {
  /** Remounts Paper's `Snackbar` for each message, which restarts its timeout. */
  key: number;
  content: SnackbarContent | null;
}

/** Replaces the current snackbar and announces the message. `null` dismisses it. */
type ShowSnackbar = (content: SnackbarContent | null) => void;

const INITIAL_STATE: SnackbarState = { key: 0, content: null };
const MESSAGE_TIMEOUT_MILLISECONDS = 5000;
const ACTION_TIMEOUT_MILLISECONDS = 10_000;

const SnackbarStateContext = createContext(INITIAL_STATE);
const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

/** Holds the snackbar above the navigator, so a message outlives the screen that showed it. */
export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [state, setState] = useState(INITIAL_STATE);
  const showSnackbar = useCallback<ShowSnackbar>((content) => {
    if (content) AccessibilityInfo.announceForAccessibility(content.message);
    setState(({ key }) => ({ key: key + 1, content }));
  }, []);
  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarStateContext value={state}>{children}</SnackbarStateContext>
    </ShowSnackbarContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowSnackbarContext);
  if (showSnackbar === null) throw new Error('useShowSnackbar requires a SnackbarProvider ancestor.');
  return showSnackbar;
}

export function SnackbarOutlet(): ReactElement | null {
  const { key, content } = use(SnackbarStateContext);
  const showSnackbar = useShowSnackbar();
  if (content === null) return null;
  return (
    <Snackbar
      key={key}
      visible
      action={content.action}
      duration={content.action ? ACTION_TIMEOUT_MILLISECONDS : MESSAGE_TIMEOUT_MILLISECONDS}
      elevation={0}
      onDismiss={() => showSnackbar(null)}
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
    >
      {content.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADIUS.tile },
  wrapper: { paddingBottom: 0, paddingHorizontal: SPACING.small },
});
