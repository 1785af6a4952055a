import type { ReactElement } from 'react';

import { getString } from '../../i18n/get-string';
import type { StorageStatus } from '../../services/services';
import { Button } from '../../ui/components/button';
import { ScreenFrame } from '../../ui/components/screen';
import { StatusMessage } from '../../ui/components/status-message';

interface RecoveryScreenProps {
  cause: Exclude<StorageStatus, 'ready'> | 'render-error';
  onRetry: () => void;
}

/** Replaces the navigator when the database cannot be opened or a screen throws. */
export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <ScreenFrame footer={<Button label={getString('common.retry')} onPress={onRetry} />}>
      <StatusMessage
        icon="alert-circle-outline"
        title={getString(`startup.${cause}.title`)}
        message={getString(`startup.${cause}.message`)}
      />
    </ScreenFrame>
  );
}
