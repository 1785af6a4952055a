import type { UseMutationResult } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import type { ReviewStore } from './review-store';
import { formatSaveFailure, formatSaveReport, type SaveOutcome } from './save-outcome';
import { truncateText } from '../../../domain/truncate-text';
import { getString } from '../../../i18n/get-string';
import { useShowSnackbar } from '../../../ui/snackbar';
import { useServices } from '../../../ui/state/services-context';
import { useServiceMutation } from '../../../ui/state/use-service-mutation';

export type SaveRequest = (
  | { kind: 'single'; draftId: string; title: string }
  | { kind: 'update-existing'; draftId: string; title: string; existingDraftId: string }
  | { kind: 'batch'; draftIds: string[] }
) & {
  /** The answer to a `calendar-required` result. It is stored before the save. */
  defaultCalendarId?: string;
};

export type SaveMutation = UseMutationResult<SaveOutcome, Error, SaveRequest>;

const MAX_QUOTED_TITLE_LENGTH = 40;
/** Rendering the progress shares the thread with the save. */
const MAX_PROGRESS_STEP_COUNT = 25;

/** Reports a success in the snackbar. `ProblemBanner` and `DefaultCalendarDialog` render the other outcomes. */
export function useSaveMutation(store: ReviewStore): SaveMutation {
  const { device, settings, sync } = useServices();
  const showSnackbar = useShowSnackbar();

  function reportProgress(completedCount: number, totalCount: number): void {
    const stepSize = Math.ceil(totalCount / MAX_PROGRESS_STEP_COUNT);
    if (completedCount % stepSize === 0) store.setState({ saveProgress: { completedCount, totalCount } });
  }

  async function saveDrafts(request: SaveRequest): Promise<SaveOutcome> {
    Keyboard.dismiss();
    // An Undo action must not change a draft while it is being saved.
    showSnackbar(null);
    store.setState({ saveProgress: null });
    if (!(await store.getState().flushWrites())) return { status: 'write-failed' };
    if (request.defaultCalendarId) await settings.updateSettings({ defaultCalendarId: request.defaultCalendarId });
    switch (request.kind) {
      case 'single':
        return sync.saveEvent(request.draftId);
      case 'update-existing':
        return sync.updateExistingEvent(request.draftId, request.existingDraftId);
      case 'batch':
        return sync.saveAllEvents(request.draftIds, reportProgress);
    }
  }

  function reportOutcome(outcome: SaveOutcome, request: SaveRequest): void {
    if (outcome.status === 'saved' && request.kind !== 'batch') {
      const message = getString('review.results.saved', {
        title: truncateText(request.title, MAX_QUOTED_TITLE_LENGTH),
      });
      showSnackbar({ message: outcome.isReminderPast ? `${message} ${getString('reminder.past')}` : message });
      device.haptics.playFeedback('saved');
    } else if (outcome.status === 'completed') {
      store.setState({ selectedIds: null });
      if (formatSaveFailure(outcome) === null) showSnackbar({ message: formatSaveReport(outcome) });
      if (outcome.savedCount > 0) device.haptics.playFeedback('saved');
    }
  }

  return useServiceMutation(saveDrafts, reportOutcome);
}
