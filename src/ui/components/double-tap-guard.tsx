import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MILLISECONDS = 350;

const SetIsBlockingContext = createContext<((isBlocking: boolean) => void) | null>(null);

/** Absorbs the second tap of a double tap, which would press whichever control has replaced the first target. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [isBlocking, setIsBlocking] = useState(false);
  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [isBlocking]);
  return (
    <SetIsBlockingContext value={setIsBlocking}>
      {children}
      {isBlocking && <View collapsable={false} style={styles.overlay} />}
    </SetIsBlockingContext>
  );
}

/** Returns a function that blocks all touches for the duration of a double tap. */
export function useBlockTouches(): () => void {
  const setIsBlocking = use(SetIsBlockingContext);
  return () => setIsBlocking?.(true);
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, userSelect: 'none' },
});
