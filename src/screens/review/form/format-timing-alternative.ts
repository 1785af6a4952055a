import { convertToLocalTiming, getDatePart } from '../../../domain/event-timing';
import type { EventTiming } from '../../../domain/time';
import type { FormatContext } from '../../../i18n/format-context';
import { formatDate, formatDateTime, formatTime } from '../../../i18n/format-date';
import { translate } from '../../../i18n/translate';

/** Describes only the part in which `alternative` differs from `current`: "7:00 PM", "Sat, Apr 3", or both. */
export function formatTimingAlternative(
  alternative: EventTiming,
  current: EventTiming,
  context: FormatContext,
): string {
  const bound = alternative.start === current.start ? 'end' : 'start';
  const value = convertToLocalTiming(alternative, context.timeZone)[bound];
  const currentValue = convertToLocalTiming(current, context.timeZone)[bound];
  if (getDatePart(value) === getDatePart(currentValue)) {
    return alternative.allDay ? translate('time.allDay') : formatTime(value, context);
  }
  const hasSameTime = !current.allDay && formatTime(value, context) === formatTime(currentValue, context);
  return alternative.allDay || hasSameTime ? formatDate(value, context) : formatDateTime(value, context);
}
