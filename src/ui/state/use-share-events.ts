import { useServices } from './services-context';
import type { EventDraft } from '../../domain/event-draft';
import { translate } from '../../i18n/translate';
import { useShowSnackbar } from '../snackbar';

/** Returns a function that shares `drafts` as one .ics file and offers a retry after a failure. */
export function useShareEvents(drafts: EventDraft[]): () => void {
  const { exporter } = useServices();
  const showSnackbar = useShowSnackbar();
  return function shareEvents() {
    exporter.shareEvents(drafts).catch(() => {
      showSnackbar({
        message: translate('event.shareFailed'),
        action: { label: translate('common.retry'), onPress: shareEvents },
      });
    });
  };
}
