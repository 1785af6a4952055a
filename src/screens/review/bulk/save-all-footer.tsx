import type { ReactElement } from 'react';

import { useBatchSave } from './use-batch-save';
import { translate } from '../../../i18n/translate';
import { Button } from '../../../ui/components/button';
import { useReview } from '../state/review-context';

export function SaveAllFooter(): ReactElement {
  const { button, dialog } = useBatchSave(useReview().storedDrafts, translate('review.actions.saveAll'));
  return (
    <>
      <Button {...button} />
      {dialog}
    </>
  );
}
