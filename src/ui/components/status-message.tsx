import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface StatusMessageProps {
  /** `null` shows a spinner. */
  icon: IconName | null;
  title: string;
  message: string;
  children?: ReactNode;
}

const SYMBOL_SIZE = 80;

/** An empty, pending or failed state that fills its parent. Its title is announced to screen readers. */
export function StatusMessage({ icon, title, message, children }: StatusMessageProps): ReactElement {
  const colors = useColors();
  useAnnouncement(title);
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={[styles.symbol, { backgroundColor: colors.primaryContainer }]}>
        {icon ? (
          <Icon name={icon} color="primary" size={36} />
        ) : (
          <ActivityIndicator accessibilityLabel={title} size="large" color={colors.primary} />
        )}
      </View>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.message}>
        {message}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.small, padding: SPACING.extraLarge },
  symbol: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    marginBottom: SPACING.medium,
    borderRadius: SYMBOL_SIZE / 2,
  },
  title: { textAlign: 'center' },
  message: { marginBottom: SPACING.small, textAlign: 'center' },
});
