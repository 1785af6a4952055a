import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotoButton } from './photo-button';
import { StoredImage } from './stored-image';
import type { Scan } from '../../domain/scan';
import { ExpandableText } from '../components/expandable-text';
import { Surface } from '../components/surface';

interface SourcePreviewProps {
  scan: Scan;
  onOpenImage: () => void;
}

/** The photo of `scan`, or its dictated or typed text. */
export function SourcePreview({ scan, onOpenImage }: SourcePreviewProps): ReactElement | null {
  const { transcript, imagePath, thumbnailPath } = scan;
  if (transcript !== null) return <ExpandableText text={transcript} />;
  if (imagePath === null || thumbnailPath === null) return null;
  return (
    <Surface style={styles.photo}>
      <PhotoButton thumbnailPath={thumbnailPath} onPress={onOpenImage}>
        <StoredImage path={imagePath} contentFit="contain" style={styles.photo} />
      </PhotoButton>
    </Surface>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220 },
});
