import type { ReactElement } from 'react';

import { findFlaggedField, isEventPast } from '../../../domain/draft-flags';
import { validateDraft } from '../../../domain/draft-validation';
import type { EventDraft } from '../../../domain/event-draft';
import type { ScanSource } from '../../../domain/scan';
import { getString } from '../../../i18n/get-string';
import type { DraftConflict } from '../../../services/sync/sync-service';
import { useFormatContext } from '../../../ui/state/queries';
import { useServices } from '../../../ui/state/services-context';
import { Notice } from '../components/notice';
import { formatConflict } from '../messages/format-conflict';
import { formatError } from '../messages/format-error';
import { formatReason } from '../messages/format-reason';

interface DraftNoticesProps {
  draft: EventDraft;
  source: ScanSource;
  conflict: DraftConflict | undefined;
}

/** Summarizes the hints of a hidden form: the most important problem of `draft`, and its conflict. */
export function DraftNotices({ draft, source, conflict }: DraftNoticesProps): ReactElement {
  const { clock } = useServices().device;
  const context = useFormatContext();
  const { title, end, recurrence, notes } = validateDraft(draft);
  const error = title ?? end ?? recurrence ?? notes;
  const flaggedField = findFlaggedField(draft);
  const warning = isEventPast(draft, clock.getCurrentTime(), context.timeZone)
    ? getString('review.reasons.date-past')
    : flaggedField && formatReason(draft, flaggedField, source, context);
  return (
    <>
      {error && <Notice severity="error" message={formatError(error)} />}
      {!error && warning !== null && <Notice severity="warning" message={warning} />}
      {conflict && <Notice severity="warning" message={formatConflict(conflict, context)} />}
    </>
  );
}
