import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetDialogCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides `children` from screen readers while a dialog is open, because Paper's modal does not confine their focus. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <SetDialogCountContext value={setDialogCount}>
      <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.host}>
        {children}
      </View>
    </SetDialogCountContext>
  );
}

/** Counts the calling component as an open dialog while it is mounted. */
export function useDialogRegistration(): void {
  const setDialogCount = use(SetDialogCountContext);
  useEffect(() => {
    setDialogCount?.((count) => count + 1);
    return () => setDialogCount?.((count) => count - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({
  host: { flex: 1 },
});
