import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { HighlightBox } from './highlight-box';
import { getImageTransform, type ImageTransform } from './image-viewport';
import { listSpanBoxes, scaleBox, type TextBox } from './text-geometry';
import type { PreviewProps } from './text-preview';
import { useOpenPhoto } from './use-open-photo';
import type { ImageSize } from '../../../domain/scan';
import { getString } from '../../../i18n/get-string';
import { Icon } from '../../../ui/components/icon';
import { Touchable } from '../../../ui/components/touchable';
import { StoredImage } from '../../../ui/scans/stored-image';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';

export interface PhotoProps {
  imagePath: string;
  imageSize: ImageSize;
}

interface PhotoPreviewProps extends PhotoProps, PreviewProps {
  /** Blurred, it fills the space around a photo that does not cover the preview. */
  thumbnailPath: string;
}

interface TransformedPhotoProps extends PhotoProps {
  imageTransform: ImageTransform;
  highlightedBoxes: TextBox[];
}

const HIGHLIGHT_PADDING = 3;
const BACKDROP_BLUR_RADIUS = 24;

function TransformedPhoto({
  imagePath,
  imageSize,
  imageTransform,
  highlightedBoxes,
}: TransformedPhotoProps): ReactElement {
  const { scale, left, top } = imageTransform;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(left) }, { translateY: withTiming(top) }],
  }));
  const size = { width: imageSize.width * scale, height: imageSize.height * scale };
  return (
    <Animated.View aria-hidden style={[styles.photo, size, positionStyle]}>
      <StoredImage path={imagePath} allowDownscaling={false} style={size} />
      {highlightedBoxes.map((box, index) => (
        <HighlightBox key={index} box={scaleBox(box, scale, HIGHLIGHT_PADDING)} />
      ))}
    </Animated.View>
  );
}

/** Fills its parent with the part of a photo that holds the highlighted text. */
export function PhotoPreview({
  thumbnailPath,
  lines,
  highlightedSpans,
  contextSpans,
  ...photoProps
}: PhotoPreviewProps): ReactElement {
  const backgroundColor = useColors().surface;
  const openPhoto = useOpenPhoto();
  const [viewport, setViewport] = useState<ImageSize | null>(null);
  const highlightedBoxes = listSpanBoxes(lines, highlightedSpans);
  const targetBoxes = highlightedBoxes.length > 0 ? highlightedBoxes : listSpanBoxes(lines, contextSpans);
  return (
    <Touchable
      aria-label={getString('review.source.enlargePhoto')}
      onPress={openPhoto}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      style={styles.fill}
    >
      <View aria-hidden style={styles.backdrop}>
        <StoredImage path={thumbnailPath} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.fill} />
      </View>
      {viewport !== null && viewport.width > 0 && (
        <TransformedPhoto
          {...photoProps}
          imageTransform={getImageTransform(photoProps.imageSize, viewport, targetBoxes)}
          highlightedBoxes={highlightedBoxes}
        />
      )}
      <View style={[styles.expandIcon, { backgroundColor }]}>
        <Icon name="arrow-expand" color="text" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: -3 * BACKDROP_BLUR_RADIUS },
  photo: { position: 'absolute', left: 0, top: 0 },
  expandIcon: {
    position: 'absolute',
    right: SPACING.small,
    bottom: SPACING.small,
    padding: 6,
    borderRadius: RADIUS.pill,
  },
});
