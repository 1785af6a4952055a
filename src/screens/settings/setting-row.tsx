import type { ReactElement } from 'react';

import { Icon } from '../../ui/components/icon';
import { Row, type RowProps } from '../../ui/components/row';

/** A row that opens a dialog. `subtitle` is the current value. */
export function SettingRow(rowProps: RowProps): ReactElement {
  return <Row {...rowProps} trailing={<Icon name="chevron-right" />} />;
}
