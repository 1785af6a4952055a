import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getString } from '../../i18n/get-string';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  trailing?: ReactNode;
}

export function Header({ title, trailing }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={getString('common.back')}
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      {title !== undefined && (
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.extraSmall },
  title: { flex: 1, textAlign: 'center' },
  backButton: { marginEnd: SPACING.small },
  trailing: { alignItems: 'flex-end', minWidth: MIN_TOUCH_SIZE + SPACING.small },
});
