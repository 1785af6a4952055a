import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { getString } from '../../i18n/get-string';
import type { DeleteResult } from '../../services/sync/sync-service';
import { Row } from '../components/row';
import { Surface } from '../components/surface';
import { ConfirmationDialog } from '../dialogs/confirmation-dialog';
import { useShowSnackbar } from '../snackbar';
import { useDeleteMutation } from '../state/use-delete-mutation';

interface DeleteRowProps {
  /** Selects the strings for an event or for a scan. */
  keyPrefix: 'eventDetail' | 'scanDetail';
  confirmationMessage: string;
  isDisabled: boolean;
  deleteItem: () => Promise<DeleteResult>;
  /** Called after a successful deletion, if the screen is still focused. */
  onDeleted: () => void;
}

/** Confirms, performs and reports the deletion of an event or a scan. */
export function DeleteRow({
  keyPrefix,
  confirmationMessage,
  isDisabled,
  deleteItem,
  onDeleted,
}: DeleteRowProps): ReactElement {
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteMutation(deleteItem, ({ hasReadOnlyEntry }) => {
    showSnackbar({ message: getString(`${keyPrefix}.${hasReadOnlyEntry ? 'deletedExceptEntry' : 'deleted'}`) });
    if (navigation.isFocused()) onDeleted();
  });

  return (
    <Surface>
      <Row
        icon="trash-can-outline"
        color="error"
        title={getString(`${keyPrefix}.delete`)}
        isDisabled={isDisabled || deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          title={getString(`${keyPrefix}.deleteTitle`)}
          message={confirmationMessage}
          confirmLabel={getString('common.delete')}
          onConfirm={deletion.mutate}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Surface>
  );
}
