import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { StoredImage } from './stored-image';
import { getString } from '../../i18n/get-string';
import { Icon } from '../components/icon';
import { Surface } from '../components/surface';
import { Touchable } from '../components/touchable';
import { SPACING } from '../theme';

interface PhotoButtonProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** Blurred, it fills the space that `children` do not cover. */
  thumbnailPath: string;
  onPress: () => void;
}

const BACKDROP_BLUR_RADIUS = 24;

/** Frames the preview of a photo, which a press enlarges. */
export function PhotoButton({ thumbnailPath, children, ...touchableProps }: PhotoButtonProps): ReactElement {
  return (
    <Touchable aria-label={getString('scan.viewImage')} {...touchableProps} style={styles.fill}>
      <View aria-hidden style={styles.backdrop}>
        <StoredImage path={thumbnailPath} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.fill} />
      </View>
      <View aria-hidden style={styles.fill}>
        {children}
      </View>
      <Surface style={styles.expandIcon}>
        <Icon name="arrow-expand" color="text" size={16} />
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: -3 * BACKDROP_BLUR_RADIUS },
  expandIcon: { position: 'absolute', end: SPACING.small, bottom: SPACING.small, padding: 6 },
});
