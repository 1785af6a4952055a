import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getString } from '../i18n/get-string';
import { type Action, Button } from './components/button';
import { IconButton } from './components/icon-button';
import { Text } from './components/text';
import { WrappingRow } from './components/wrapping-row';
import { RADIUS, SPACING, useColors } from './theme';

interface SnackbarContent {
  message: string;
  action?: Action;
}

/** Replaces the current snackbar and announces the message. `null` dismisses it. */
type ShowSnackbar = (content: SetStateAction<SnackbarContent | null>) => void;

const MESSAGE_TIMEOUT_MILLISECONDS = 6000;
const ACTION_TIMEOUT_MILLISECONDS = 10_000;

const SnackbarContentContext = createContext<SnackbarContent | null>(null);
const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);

/** Holds the content and its timeout above the navigator, so a message outlives the screen that showed it. */
export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  useEffect(() => {
    if (content === null) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = content.action ? ACTION_TIMEOUT_MILLISECONDS : MESSAGE_TIMEOUT_MILLISECONDS;
    const timer = setTimeout(() => setContent(null), timeout);
    return () => clearTimeout(timer);
  }, [content]);
  return (
    <ShowSnackbarContext value={setContent}>
      <SnackbarContentContext value={content}>{children}</SnackbarContentContext>
    </ShowSnackbarContext>
  );
}

export function useShowSnackbar(): ShowSnackbar {
  const showSnackbar = use(ShowSnackbarContext);
  if (showSnackbar === null) throw new Error('useShowSnackbar requires a SnackbarProvider ancestor.');
  return showSnackbar;
}

/** Paper's `Snackbar` is unsuitable: its action is below the minimum touch size and does not wrap with large text. */
export function SnackbarOutlet(): ReactElement | null {
  const colors = useColors();
  const content = use(SnackbarContentContext);
  const showSnackbar = useShowSnackbar();
  if (content === null) return null;
  const { message, action } = content;

  function runAction(): void {
    showSnackbar(null);
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.snackbar, { backgroundColor: colors.text }]}>
      <View style={styles.content}>
        <WrappingRow trailing={action && <Button variant="inverse" label={action.label} onPress={runAction} />}>
          <Text color="background" style={styles.message}>
            {message}
          </Text>
        </WrappingRow>
      </View>
      <IconButton
        icon="close"
        color="background"
        label={getString('common.dismiss')}
        onPress={() => showSnackbar(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    start: SPACING.large,
    end: SPACING.large,
    bottom: SPACING.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.extraSmall,
    paddingStart: SPACING.large,
    borderRadius: RADIUS.tile,
  },
  content: { flex: 1 },
  message: { paddingVertical: SPACING.small, fontSize: 14, lineHeight: 20 },
});
