import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { useServices } from '../state/services-context';

/** Shows a scan's image or thumbnail. It bypasses the disk cache, where a copy would outlive a deleted scan. */
export function StoredImage({ path, ...imageProps }: ImageProps & { path: string }): ReactElement {
  const { scans } = useServices();
  return (
    <Image {...imageProps} source={{ uri: scans.resolveImageUri(path) }} cachePolicy="memory" recyclingKey={path} />
  );
}
