import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getString } from '../../i18n/get-string';
import type { DeleteResult } from '../../services/sync/sync-service';
import { Row } from '../components/row';
import { Surface } from '../components/surface';
import { ConfirmationDialog } from '../dialogs/confirmation-dialog';
import { useShowSnackbar } from '../snackbar';
import { useOpenSettingsAction } from '../state/use-open-settings-action';
import { useServiceMutation } from '../state/use-service-mutation';

interface DeleteRowProps {
  label: string;
  confirmationTitle: string;
  confirmationMessage: string;
  successMessage: string;
  isDisabled: boolean;
  deleteItem: () => Promise<DeleteResult>;
  /** Called after a successful deletion, if the screen is still focused. */
  onDeleted: () => void;
}

/** Confirms, performs and reports the deletion of an event or a scan. */
export function DeleteRow({
  label,
  confirmationTitle,
  confirmationMessage,
  successMessage,
  isDisabled,
  deleteItem,
  onDeleted,
}: DeleteRowProps): ReactElement {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const settingsAction = useOpenSettingsAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useServiceMutation(deleteItem, reportResult);

  function reportResult({ status }: DeleteResult): void {
    if (status === 'deleted') {
      showSnackbar({ message: successMessage });
      if (navigation.isFocused()) onDeleted();
    } else if (status === 'permission-denied') {
      showSnackbar({ message: getString('event.calendarDenied'), action: settingsAction });
    } else {
      showSnackbar({
        message: getString('event.deleteFailed'),
        action: { label: getString('common.retry'), onPress: () => deletion.mutate() },
      });
    }
  }

  return (
    <Surface>
      <Row
        icon="trash-can-outline"
        color="error"
        title={label}
        isDisabled={isDisabled || deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={confirmationTitle}
          message={confirmationMessage}
          confirmLabel={getString('common.delete')}
          onConfirm={deletion.mutate}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Surface>
  );
}
