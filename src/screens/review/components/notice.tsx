import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '../../../ui/components/icon';
import { Text } from '../../../ui/components/text';

interface NoticeProps extends Pick<ViewProps, 'style'> {
  message: string;
  /** An `error` prevents saving; a `warning` does not. */
  severity: 'warning' | 'error';
}

/** A short message with an icon, inside a card. */
export function Notice({ message, severity, style }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, style]}>
      <Icon name={severity === 'error' ? 'alert-circle' : 'alert-circle-outline'} color={severity} size={16} />
      <Text variant="caption" color={severity} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  message: { flexShrink: 1 },
});
