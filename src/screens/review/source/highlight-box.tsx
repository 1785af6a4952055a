import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBoxStyle, type TextBox } from './text-geometry';
import { getColors } from '../../../ui/theme';

export function HighlightBox({ box }: { box: TextBox }): ReactElement {
  return <View testID="highlight" style={[getBoxStyle(box), styles.highlight]} />;
}

// A photo can be light or dark in either color scheme, so the box has a border in each scheme's warning color.
const styles = StyleSheet.create({
  highlight: {
    borderRadius: 6,
    borderWidth: 2,
    borderColor: getColors(true).warning,
    backgroundColor: `${getColors(true).warning}38`,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: getColors(false).warning,
  },
});
