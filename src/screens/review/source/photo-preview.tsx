import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { HighlightBox } from './highlight-box';
import { getImageTransform, type ImageTransform } from './image-viewport';
import { listSpanBoxes, scaleBox, type TextBox } from './text-geometry';
import type { PreviewProps } from './text-preview';
import { useOpenPhoto } from './use-open-photo';
import type { ImageSize } from '../../../domain/scan';
import { PhotoButton } from '../../../ui/scans/photo-button';
import { StoredImage } from '../../../ui/scans/stored-image';

export interface PhotoProps {
  imagePath: string;
  imageSize: ImageSize;
}

interface PhotoPreviewProps extends PhotoProps, PreviewProps {
  thumbnailPath: string;
}

interface TransformedPhotoProps extends PhotoProps {
  imageTransform: ImageTransform;
  highlightedBoxes: TextBox[];
}

const HIGHLIGHT_PADDING = 3;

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
  const openPhoto = useOpenPhoto();
  const [viewport, setViewport] = useState<ImageSize | null>(null);
  const highlightedBoxes = listSpanBoxes(lines, highlightedSpans);
  const targetBoxes = highlightedBoxes.length > 0 ? highlightedBoxes : listSpanBoxes(lines, contextSpans);
  return (
    <PhotoButton
      thumbnailPath={thumbnailPath}
      onPress={openPhoto}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {viewport !== null && viewport.width > 0 && (
        <TransformedPhoto
          {...photoProps}
          imageTransform={getImageTransform(photoProps.imageSize, viewport, targetBoxes)}
          highlightedBoxes={highlightedBoxes}
        />
      )}
    </PhotoButton>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', left: 0, top: 0 },
});
