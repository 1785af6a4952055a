import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '../../../ui/components/icon';
import { Row } from '../../../ui/components/row';

interface OptionRowProps {
  icon: IconName;
  /** Read by screen readers in place of `icon`. */
  label: string;
  value: string;
  note?: string | null;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A field whose value is chosen in a dialog. */
export function OptionRow({ label, value, note, ...rowProps }: OptionRowProps): ReactElement {
  const accessibilityLabel = [label, value, note].filter(Boolean).join(', ');
  return <Row {...rowProps} title={value} subtitle={note} accessibilityLabel={accessibilityLabel} />;
}
