import type { EventDraft } from '../../../domain/event-draft';
import { getStartDate, getWeekday } from '../../../domain/event-timing';
import type { DraftField } from '../../../domain/field-evidence';
import type { ScanSource } from '../../../domain/scan';
import type { EventTiming } from '../../../domain/time';
import type { FormatContext } from '../../../i18n/format-context';
import { formatDate, formatWeekday } from '../../../i18n/format-date';
import { getString } from '../../../i18n/get-string';

function formatStartDate(timing: EventTiming, context: FormatContext): string {
  return formatDate(getStartDate(timing, context.timeZone), context, 'short');
}

/** Explains why `field` has a low confidence. Returns `null` for a confident field. */
export function formatReason(
  draft: EventDraft,
  field: DraftField,
  source: ScanSource,
  context: FormatContext,
): string | null {
  const { reason } = draft.evidence[field];
  if (reason === null) return null;
  if (reason.code === 'weekday-mismatch') {
    return getString(`review.weekdayMismatch.${source}`, {
      statedWeekday: formatWeekday(reason.statedWeekday, context, 'long'),
      weekday: formatWeekday(getWeekday(getStartDate(draft, context.timeZone)), context, 'long'),
    });
  }
  const [otherTiming, thirdTiming] = draft.evidence.start.alternatives;
  if (reason.code === 'date-order-ambiguous' && otherTiming) {
    const dates = { date: formatStartDate(draft, context), otherDate: formatStartDate(otherTiming, context) };
    return getString('review.dateOrder', dates);
  }
  if (reason.code === 'multiple-times' && otherTiming && !thirdTiming) return getString('review.twoTimes');
  return getString(`review.reasons.${reason.code}`);
}
