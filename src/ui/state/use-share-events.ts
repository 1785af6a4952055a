import { useServices } from './services-context';
import type { EventDraft } from '../../domain/event-draft';
import { getString } from '../../i18n/get-string';
import { useShowSnackbar } from '../snackbar';

/** Returns a function that shares `drafts` as one .ics file and offers a retry after a failure. */
export function useShareEvents(drafts: EventDraft[]): () => void {
  const { exporter } = useServices();
  const showSnackbar = useShowSnackbar();
  return function shareEvents() {
    exporter.shareEvents(drafts).catch(() => {
      showSnackbar({
        message: getString('event.shareFailed'),
        action: { label: getString('common.retry'), onPress: shareEvents },
      });
    });
  };
}
