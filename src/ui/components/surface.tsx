import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, useColors } from '../theme';

export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  const colors = useColors();
  return <View {...viewProps} style={[styles.surface, { backgroundColor: colors.surface }, style]} />;
}

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** A surface with a divider between its direct children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Surface {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.surface, overflow: 'hidden' },
  divider: { height: 1 },
});
