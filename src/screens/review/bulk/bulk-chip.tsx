import type { ReactElement } from 'react';

import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import { Chip } from '../../../ui/components/chip';
import { useReview } from '../state/review-context';

export interface BulkScopeProps {
  drafts: EventDraft[];
  /** A chip for all cards shows their value. A chip for a selection shows the name of the property. */
  scope: 'all' | 'selection';
}

interface BulkChipProps extends BulkScopeProps {
  property: 'title' | 'location' | 'reminder' | 'calendar' | 'lastDay';
  /** Shown in the scope `all`. */
  valueText?: string;
  onPress: () => void;
}

/** Opens the editor of one property for several drafts. */
export function BulkChip({ drafts, scope, property, valueText: value = '', onPress }: BulkChipProps): ReactElement {
  const label = getString(`review.bulk.properties.${property}`);
  const isDisabled = useReview().pendingSave !== null || drafts.length === 0;
  return (
    <Chip
      label={scope === 'all' ? value : label}
      accessibilityLabel={getString(`review.bulk.chipLabels.${scope}`, { label, value })}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}
