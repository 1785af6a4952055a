import type { UseMutationResult } from '@tanstack/react-query';

import { useOpenSettingsAction } from './use-open-settings-action';
import { useServiceMutation } from './use-service-mutation';
import { getString } from '../../i18n/get-string';
import type { DeleteResult } from '../../services/sync/sync-service';
import { useShowSnackbar } from '../snackbar';

/** Deletes an event or a scan, and reports a failure in the snackbar with its next step. */
export function useDeleteMutation(
  deleteItem: () => Promise<DeleteResult>,
  onDeleted: (result: Extract<DeleteResult, { status: 'deleted' }>) => void,
): UseMutationResult<DeleteResult, Error, void> {
  const showSnackbar = useShowSnackbar();
  const settingsAction = useOpenSettingsAction();
  const deletion = useServiceMutation(deleteItem, reportResult);

  function reportResult(result: DeleteResult): void {
    if (result.status === 'deleted') {
      onDeleted(result);
    } else if (result.status === 'permission-denied') {
      showSnackbar({ message: getString('event.calendarDenied'), action: settingsAction });
    } else {
      showSnackbar({
        message: getString(`event.deleteFailure.${result.status}`),
        action: { label: getString('common.retry'), onPress: () => deletion.mutate() },
      });
    }
  }

  return deletion;
}
