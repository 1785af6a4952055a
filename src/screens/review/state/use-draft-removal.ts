import { getString } from '../../../i18n/get-string';
import { useShowSnackbar } from '../../../ui/snackbar';
import { useServices } from '../../../ui/state/services-context';
import { useServiceMutation } from '../../../ui/state/use-service-mutation';
import type { ScreenProps } from '../../routes';

/** Returns a function that removes drafts and offers Undo. Undo reopens Review when the removal closed it. */
export function useDraftRemoval({ navigation, route }: ScreenProps<'Review'>): (draftIds: string[]) => void {
  const { drafts } = useServices();
  const showSnackbar = useShowSnackbar();
  const { scanId, draftId } = route.params;

  const { mutate: restoreDrafts } = useServiceMutation(drafts.restoreDrafts, () => {
    const isOpen = navigation.getState().routes.some(({ key }) => key === route.key);
    if (!isOpen) navigation.push('Review', { scanId, draftId });
  });

  return useServiceMutation(drafts.removeDrafts, (_result, draftIds) =>
    showSnackbar({
      message: getString('review.results.removed', { count: draftIds.length }),
      action: { label: getString('common.undo'), onPress: () => restoreDrafts(draftIds) },
    }),
  ).mutate;
}
