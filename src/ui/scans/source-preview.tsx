import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from './stored-image';
import type { Scan } from '../../domain/scan';
import { getString } from '../../i18n/get-string';
import { ExpandableText } from '../components/expandable-text';
import { Icon } from '../components/icon';
import { Surface } from '../components/surface';
import { Touchable } from '../components/touchable';
import { SPACING } from '../theme';

interface SourcePreviewProps {
  scan: Scan;
  onOpenImage: () => void;
}

const BACKDROP_BLUR_RADIUS = 24;

/** The photo of `scan`, or its dictated or typed text. */
export function SourcePreview({ scan, onOpenImage }: SourcePreviewProps): ReactElement | null {
  const { transcript, imagePath, thumbnailPath } = scan;
  if (transcript !== null) return <ExpandableText text={transcript} />;
  if (imagePath === null || thumbnailPath === null) return null;
  return (
    <Surface>
      <Touchable aria-label={getString('scan.viewImage')} onPress={onOpenImage}>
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
