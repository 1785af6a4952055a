import { useState, type ReactElement } from 'react';

import { translate } from '../../../i18n/translate';
import { IconButton } from '../../../ui/components/icon-button';
import { Dialog } from '../../../ui/dialogs/dialog';
import { useReview } from '../state/review-context';

/** Opens the whole photo or text from a collapsed list, which has no source panel. */
export function SourceButton({ onOpenPhoto }: { onOpenPhoto: () => void }): ReactElement {
  const { source, rawText } = useReview().scan;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (source === 'photo') {
    return (
      <IconButton
        icon="image-outline"
        color="primary"
        label={translate('review.source.viewPhoto')}
        onPress={onOpenPhoto}
      />
    );
  }
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <IconButton
        icon="text-box-outline"
        color="primary"
        label={translate('review.source.viewText')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={translate('review.source.originalText')}
          message={rawText}
          actions={[{ label: translate('common.close'), onPress: closeDialog }]}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
