import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getString } from '../../i18n/get-string';
import { Icon } from '../../ui/components/icon';
import { Surface } from '../../ui/components/surface';
import { Touchable } from '../../ui/components/touchable';
import { StoredImage } from '../../ui/scans/stored-image';
import { SPACING } from '../../ui/theme';

interface ImagePreviewProps {
  imagePath: string;
  thumbnailPath: string;
  onPress: () => void;
}

const BACKDROP_BLUR_RADIUS = 24;

export function ImagePreview({ imagePath, thumbnailPath, onPress }: ImagePreviewProps): ReactElement {
  return (
    <Surface>
      <Touchable aria-label={getString('scanDetail.viewImage')} onPress={onPress}>
        <View aria-hidden>
          <StoredImage
            path={thumbnailPath}
            blurRadius={BACKDROP_BLUR_RADIUS}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
          <StoredImage path={imagePath} contentFit="contain" style={styles.image} />
        </View>
        <Surface style={styles.zoomHint}>
          <Icon name="arrow-expand" color="text" size={18} />
        </Surface>
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.85, transform: [{ scale: 1.5 }] },
  image: { height: 220 },
  zoomHint: { position: 'absolute', end: SPACING.small, bottom: SPACING.small, padding: 7 },
});
