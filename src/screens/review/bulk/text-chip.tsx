import { useState, type ReactElement } from 'react';

import { BulkTextDialog } from './bulk-text-dialog';
import type { TextProperty } from '../../../domain/edits/text-edits';
import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';
import { Chip } from '../../../ui/components/chip';
import { useReview } from '../state/review-context';

interface TextChipProps {
  drafts: EventDraft[];
  property: 'title' | 'location';
}

const PROPERTY_FIELDS: Record<TextChipProps['property'], TextProperty[]> = {
  title: ['title'],
  location: ['locationName', 'address'],
};

/** Gives the selected `drafts` one title or one location. */
export function TextChip({ drafts, property }: TextChipProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = getString(`review.bulk.properties.${property}`);
  const description = getString('review.bulk.chipLabels.selection', { label });
  const isDisabled = useReview().pendingSave !== null || drafts.length === 0;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={description}
        isDisabled={isDisabled}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <BulkTextDialog
          title={description}
          drafts={drafts}
          fields={PROPERTY_FIELDS[property]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
