import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getString } from '../../i18n/get-string';
import { IconButton } from '../../ui/components/icon-button';
import { Text } from '../../ui/components/text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useColors } from '../../ui/theme';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** The frame of a route with the `transparentModal` presentation. */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { paddingTop: insets.top, backgroundColor: colors.backdrop }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { paddingBottom: insets.bottom, backgroundColor: colors.surface }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" color="secondaryText" label={getString('common.close')} onPress={onDismiss} />
          </View>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACING.medium, padding: SPACING.large },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.medium, marginEnd: -SPACING.small },
  title: { flex: 1 },
});
