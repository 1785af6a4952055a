import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { Icon } from '../../ui/components/icon';
import { Surface } from '../../ui/components/surface';
import { Touchable } from '../../ui/components/touchable';
import { StoredImage } from '../../ui/scans/stored-image';
import { SPACING } from '../../ui/theme';

export function ImagePreview({ imagePath, onPress }: { imagePath: string; onPress: () => void }): ReactElement {
  return (
    <Surface>
      <Touchable aria-label={translate('scanDetail.viewImage')} onPress={onPress}>
        <View aria-hidden>
          <StoredImage path={imagePath} alt="" contentPosition="top" style={styles.image} />
        </View>
        <Surface style={styles.zoomHint}>
          <Icon name="arrow-expand" color="text" size={18} />
        </Surface>
      </Touchable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  image: { height: 200 },
  zoomHint: { position: 'absolute', end: SPACING.small, bottom: SPACING.small, padding: 7 },
});
