import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '../theme';
import { useAnnouncement } from '../use-announcement';
import { type Action, Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface BannerProps {
  message: string;
  actions?: Action[];
}

/** A persistent warning, announced to screen readers when it appears. */
export function Banner({ message, actions = [] }: BannerProps): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      <View style={styles.content}>
        <Icon name="alert-circle-outline" color="warning" size={22} />
        <Text color="warning" style={styles.message}>
          {message}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.surface, padding: SPACING.extraSmall },
  content: { flexDirection: 'row', gap: SPACING.medium, padding: SPACING.medium },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: -SPACING.medium },
});
