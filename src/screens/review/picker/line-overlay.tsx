import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import type { LineSelectionProps } from './use-line-selection';
import { getString } from '../../../i18n/get-string';
import { IconButton } from '../../../ui/components/icon-button';
import { StoredImage } from '../../../ui/scans/stored-image';
import { getColors, MIN_TOUCH_SIZE, SPACING, useColors } from '../../../ui/theme';
import type { PhotoProps } from '../source/photo-preview';
import { getBoxStyle, getLineBox, scaleBox } from '../source/text-geometry';

const ZOOM_FACTOR = 2.5;
const LINE_PADDING = 2;
const LINE_HIT_SLOP = 4;

/** The photo, with a checkbox over each recognized line. */
export function LineOverlay({
  imagePath,
  imageSize,
  lines,
  selectedIndexes,
  toggleLine,
}: PhotoProps & LineSelectionProps): ReactElement {
  const backgroundColor = useColors().surface;
  const [viewportWidth, setViewportWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = (viewportWidth / imageSize.width) * (isZoomed ? ZOOM_FACTOR : 1);
  const size = { width: imageSize.width * scale, height: imageSize.height * scale };

  return (
    <View onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)} style={styles.viewport}>
      <ScrollView contentContainerStyle={styles.content}>
        <ScrollView horizontal scrollEnabled={isZoomed} contentContainerStyle={size}>
          <View aria-hidden>
            <StoredImage path={imagePath} allowDownscaling={false} style={size} />
          </View>
          {lines.map((line, index) => {
            const box = getLineBox(line);
            const isSelected = selectedIndexes.includes(index);
            return (
              box && (
                <Pressable
                  key={index}
                  role="checkbox"
                  aria-checked={isSelected}
                  aria-label={line.text}
                  hitSlop={LINE_HIT_SLOP}
                  onPress={() => toggleLine(index)}
                  style={[
                    getBoxStyle(scaleBox(box, scale, LINE_PADDING)),
                    styles.line,
                    isSelected && styles.selectedLine,
                  ]}
                />
              )
            );
          })}
        </ScrollView>
      </ScrollView>
      <IconButton
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={getString(isZoomed ? 'imageViewer.zoomOut' : 'imageViewer.zoomIn')}
        onPress={() => setIsZoomed(!isZoomed)}
        style={[styles.zoomButton, { backgroundColor }]}
      />
    </View>
  );
}

// A photo can be light or dark in either color scheme, so a box has a border in a color of each scheme.
const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingBottom: MIN_TOUCH_SIZE + SPACING.large },
  line: {
    borderRadius: 4,
    borderWidth: 1,
    borderColor: getColors(false).surface,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: getColors(false).backdrop,
  },
  selectedLine: {
    borderWidth: 2,
    borderColor: getColors(true).primary,
    backgroundColor: `${getColors(true).primary}55`,
    outlineWidth: 2,
    outlineColor: getColors(false).primary,
  },
  zoomButton: { position: 'absolute', right: SPACING.large, bottom: SPACING.small },
});
