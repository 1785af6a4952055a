import type { ReactElement } from 'react';

import { Icon } from '../../../ui/components/icon';

export function SelectionIcon({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? <Icon name="check-circle" color="primary" /> : <Icon name="circle-outline" />;
}
