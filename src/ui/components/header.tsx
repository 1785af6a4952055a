import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getString } from '../../i18n/get-string';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import type { Action } from './button';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  trailing?: ReactNode;
}

interface HeaderFrameProps extends HeaderProps {
  leadingAction: Action & { icon: IconName };
}

/** A title between two controls. It does not require a navigator. */
export function HeaderFrame({ title, leadingAction, trailing }: HeaderFrameProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton {...leadingAction} style={styles.leading} />
      {title !== undefined && (
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** The header of a route, with its back button. */
export function Header(headerProps: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const label = getString('common.back');
  return (
    <HeaderFrame {...headerProps} leadingAction={{ icon: 'chevron-left', label, onPress: () => navigation.goBack() }} />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.extraSmall },
  title: { flex: 1, textAlign: 'center' },
  leading: { marginEnd: SPACING.small },
  trailing: { alignItems: 'flex-end', minWidth: MIN_TOUCH_SIZE + SPACING.small },
});
