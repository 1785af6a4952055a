import { useState, type ReactElement } from 'react';

import { BulkChip } from './bulk-chip';
import { BulkTextDialog } from './bulk-text-dialog';
import type { TextProperty } from '../../../domain/edits/text-edits';
import type { EventDraft } from '../../../domain/event-draft';
import { getString } from '../../../i18n/get-string';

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
  return (
    <>
      <BulkChip drafts={drafts} scope="selection" property={property} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <BulkTextDialog
          title={getString('review.bulk.chipLabels.selection', { label })}
          drafts={drafts}
          fields={PROPERTY_FIELDS[property]}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
