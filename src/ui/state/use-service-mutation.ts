import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshQueries } from './queries';
import { getString } from '../../i18n/get-string';
import { useShowSnackbar } from '../snackbar';

/** A mutation that reports a rejection in the snackbar and refreshes every query after `onSuccess`. */
export function useServiceMutation<Result, Variables = void>(
  callService: (variables: Variables) => Promise<Result>,
  onSuccess?: (result: Result, variables: Variables) => void,
): UseMutationResult<Result, Error, Variables> {
  const refreshQueries = useRefreshQueries();
  const showSnackbar = useShowSnackbar();
  return useMutation({
    mutationFn: (variables) => callService(variables),
    onSuccess,
    onError: () => showSnackbar({ message: getString('common.actionFailed') }),
    onSettled: refreshQueries,
  });
}
