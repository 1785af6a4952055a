import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, useColors } from '../theme';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone: 'success' | 'warning' | 'neutral';
}

const TONE_COLORS: Record<BadgeProps['tone'], { content: ColorName; container: ColorName }> = {
  success: { content: 'primary', container: 'primaryContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  neutral: { content: 'secondaryText', container: 'background' },
};

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const colors = useColors();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <Text variant="captionStrong" color={content}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.pill },
});
