import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StoredImage } from './stored-image';
import type { Scan, ScanSource } from '../../domain/scan';
import { Icon, type IconName } from '../components/icon';
import { RADIUS, useColors } from '../theme';

const SOURCE_ICONS: Record<ScanSource, IconName> = {
  photo: 'image-outline',
  voice: 'microphone',
  text: 'keyboard-outline',
};

export function ScanThumbnail({ scan }: { scan: Pick<Scan, 'source' | 'thumbnailPath'> }): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { backgroundColor: colors.primaryContainer, borderColor: colors.divider }]}
    >
      {scan.thumbnailPath === null ? (
        <Icon name={SOURCE_ICONS[scan.source]} color="primary" />
      ) : (
        <StoredImage path={scan.thumbnailPath} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    borderRadius: RADIUS.tile,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
});
