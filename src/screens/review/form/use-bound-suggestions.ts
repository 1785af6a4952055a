import type { Suggestion } from './field-frame';
import { useAlternatives } from './use-alternatives';
import { getOvernightTiming, type TimingBound } from '../../../domain/edits/timing-edits';
import type { EventDraft } from '../../../domain/event-draft';
import { convertToLocalTiming, getDatePart } from '../../../domain/event-timing';
import type { EventTiming } from '../../../domain/time';
import type { FormatContext } from '../../../i18n/format-context';
import { formatDate, formatDateTime, formatTime } from '../../../i18n/format-date';
import { getString } from '../../../i18n/get-string';
import { useFormatContext } from '../../../ui/state/queries';

/** Describes only the part in which `alternative` differs from `current`: "7:00 PM", "Sat, Apr 3", or both. */
function formatTimingAlternative(alternative: EventTiming, current: EventTiming, context: FormatContext): string {
  const bound = alternative.start === current.start ? 'end' : 'start';
  const value = convertToLocalTiming(alternative, context.timeZone)[bound];
  const currentValue = convertToLocalTiming(current, context.timeZone)[bound];
  if (getDatePart(value) === getDatePart(currentValue)) {
    return alternative.allDay ? getString('time.allDay') : formatTime(value, context);
  }
  const hasSameTime = !current.allDay && formatTime(value, context) === formatTime(currentValue, context);
  return alternative.allDay || hasSameTime ? formatDate(value, context) : formatDateTime(value, context);
}

function serializeTiming({ start, end }: EventTiming): string {
  return `${start}/${end}`;
}

/** Returns the one-tap corrections of `bound`: an overnight end, else the extracted alternatives. */
export function useBoundSuggestions(draft: EventDraft, bound: TimingBound): Suggestion[] {
  const context = useFormatContext();
  const { allDay, start, end, evidence } = draft;
  const alternatives = useAlternatives({ allDay, start, end }, evidence[bound].alternatives, serializeTiming);
  const overnightTiming = bound === 'end' ? getOvernightTiming(draft, context.timeZone) : null;
  if (overnightTiming) return [{ label: getString('review.endNextDay'), changes: overnightTiming }];
  return alternatives.map((timing) => ({
    label: getString('review.useAlternative', { value: formatTimingAlternative(timing, draft, context) }),
    changes: timing,
  }));
}
