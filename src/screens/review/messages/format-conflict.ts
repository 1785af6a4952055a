import type { FormatContext } from '../../../i18n/format-context';
import { formatEventTitle, formatTimeRange } from '../../../i18n/format-event';
import { getString } from '../../../i18n/get-string';
import type { DraftConflict } from '../../../services/sync/sync-service';

export function formatConflict(conflict: DraftConflict, context: FormatContext): string {
  switch (conflict.kind) {
    case 'duplicate':
      return getString('review.conflicts.duplicate');
    case 'overlap':
      return getString('review.conflicts.overlap', { title: formatEventTitle(conflict.entryTitle) });
    case 'rescheduled':
      return getString('review.conflicts.rescheduled', { time: formatTimeRange(conflict.existingEvent, context) });
  }
}
