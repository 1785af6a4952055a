import type { ReactElement } from 'react';

import { useBatchSave } from './use-batch-save';
import { getString } from '../../../i18n/get-string';
import { ButtonRow } from '../../../ui/components/button-row';
import { SourceButton } from '../source/source-button';
import { useReview } from '../state/review-context';

export function SaveAllFooter(): ReactElement {
  const { storedDrafts, isCollapsible } = useReview();
  const { button, dialog } = useBatchSave(storedDrafts, getString('review.actions.saveAll'));
  return (
    <>
      <ButtonRow buttons={[button]}>{isCollapsible && <SourceButton />}</ButtonRow>
      {dialog}
    </>
  );
}
