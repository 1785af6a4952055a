import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { Divider } from './divider';
import { Surface } from './surface';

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
