import { useState, type ReactElement } from 'react';

import { useOpenPhoto } from './use-open-photo';
import { getString } from '../../../i18n/get-string';
import { ExpandableText } from '../../../ui/components/expandable-text';
import { IconButton } from '../../../ui/components/icon-button';
import { Dialog } from '../../../ui/dialogs/dialog';
import { MAIN_BUTTON_SIZE, SPACING, useColors } from '../../../ui/theme';
import { useReview } from '../state/review-context';

const EXCERPT_LINE_COUNT = 20;

/** Opens the whole photo or text from a collapsed list, which has no source panel. */
export function SourceButton(): ReactElement {
  const { source, rawText } = useReview().scan;
  const openPhoto = useOpenPhoto();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const backgroundColor = useColors().primaryContainer;
  const isPhoto = source === 'photo';
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <IconButton
        icon={isPhoto ? 'image-outline' : 'text-box-outline'}
        color="primary"
        label={getString(isPhoto ? 'review.source.viewPhoto' : 'review.source.viewText')}
        onPress={isPhoto ? openPhoto : () => setIsDialogOpen(true)}
        style={{ width: MAIN_BUTTON_SIZE, backgroundColor }}
      />
      {isDialogOpen && (
        <Dialog
          title={getString('review.source.originalText')}
          actions={[{ label: getString('common.close'), onPress: closeDialog }]}
          onDismiss={closeDialog}
        >
          <ExpandableText
            text={rawText}
            excerptLineCount={EXCERPT_LINE_COUNT}
            style={{ paddingHorizontal: SPACING.extraLarge, paddingTop: 0 }}
          />
        </Dialog>
      )}
    </>
  );
}
