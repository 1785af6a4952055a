import { findFlaggedField, isEventPast } from '../../../domain/draft-flags';
import { validateDraft } from '../../../domain/draft-validation';
import type { EventDraft } from '../../../domain/event-draft';
import { translate } from '../../../i18n/translate';
import { useFormatContext } from '../../../ui/state/queries';
import { useServices } from '../../../ui/state/services-context';
import { formatError } from '../form/format-error';
import { formatReason } from '../form/format-reason';
import type { NoticeContent } from '../notice';
import { useReview } from '../state/review-context';

/** Returns a function that describes the most important problem of a draft, if it has one. */
export function useDraftNoticeFormatter(): (draft: EventDraft) => NoticeContent | null {
  const { source } = useReview().scan;
  const { clock } = useServices().device;
  const context = useFormatContext();

  return (draft) => {
    const { title, end, recurrence, notes } = validateDraft(draft);
    const error = title ?? end ?? recurrence ?? notes;
    if (error) return { severity: 'error', message: formatError(error) };
    if (isEventPast(draft, clock.getCurrentTime(), context.timeZone)) {
      return { severity: 'warning', message: translate('review.reasons.date-past') };
    }
    const field = findFlaggedField(draft);
    const message = field && formatReason(draft, field, source, context);
    return message === null ? null : { severity: 'warning', message };
  };
}
