import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../../ui/components/button';
import { Screen } from '../../ui/components/screen';
import { StatusMessage } from '../../ui/components/status-message';

interface ProgressScreenProps {
  title?: string;
  onCancel?: () => void;
}

export function ProgressScreen({
  title = translate('processing.findingEvents'),
  onCancel,
}: ProgressScreenProps): ReactElement {
  return (
    <Screen footer={onCancel && <Button variant="tonal" label={translate('common.cancel')} onPress={onCancel} />}>
      <StatusMessage icon={null} title={title} message={translate('processing.privacy')} />
    </Screen>
  );
}
