import type { ReactElement } from 'react';

import { getString } from '../../i18n/get-string';
import { Button } from '../../ui/components/button';
import { Screen } from '../../ui/components/screen';
import { StatusMessage } from '../../ui/components/status-message';

interface ProgressScreenProps {
  title?: string;
  onCancel?: () => void;
}

export function ProgressScreen({
  title = getString('processing.findingEvents'),
  onCancel,
}: ProgressScreenProps): ReactElement {
  return (
    <Screen footer={onCancel && <Button variant="tonal" label={getString('common.cancel')} onPress={onCancel} />}>
      <StatusMessage icon={null} title={title} message={getString('processing.privacy')} />
    </Screen>
  );
}
