import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { ImageSize } from '../../domain/scan';
import { getString } from '../../i18n/get-string';
import { IconButton } from '../../ui/components/icon-button';
import { Surface } from '../../ui/components/surface';
import { StoredImage } from '../../ui/scans/stored-image';
import { RADIUS, SPACING } from '../../ui/theme';

interface ZoomableImageProps {
  imagePath: string;
  imageSize: ImageSize;
}

/** The largest width of the image, in viewport widths. A tall screenshot therefore zooms as far as a photo. */
const MAX_WIDTH_RATIO = 5;
const ZOOM_FACTOR = 2;

/** Zooms by pinch, by double tap and, for one hand or a screen reader, by buttons. */
export function ZoomableImage({ imagePath, imageSize }: ZoomableImageProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [viewportSize, setViewportSize] = useState({ width: 0, height: 0 });
  const fittedSize = fitContainer(imageSize.width / imageSize.height, viewportSize);

  function multiplyScale(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View
      testID="image-viewport"
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewportSize(nativeEvent.layout)}
    >
      {fittedSize.width > 0 && (
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          maxScale={(MAX_WIDTH_RATIO * viewportSize.width) / fittedSize.width}
        >
          <StoredImage
            path={imagePath}
            accessible
            accessibilityLabel={getString('imageViewer.image')}
            allowDownscaling={false}
            style={fittedSize}
          />
        </ResumableZoom>
      )}
      <Surface style={styles.controls}>
        <IconButton
          isRepeatable
          icon="magnify-minus-outline"
          label={getString('imageViewer.zoomOut')}
          onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
        />
        <IconButton
          isRepeatable
          icon="magnify-plus-outline"
          label={getString('imageViewer.zoomIn')}
          onPress={() => multiplyScale(ZOOM_FACTOR)}
        />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    end: SPACING.large,
    bottom: SPACING.large,
    flexDirection: 'row',
    padding: SPACING.extraSmall,
    borderRadius: RADIUS.pill,
  },
});
