import type { FormatContext } from './format-context';
import { formatDate, formatWeekday } from './format-date';
import { getString } from './get-string';
import { LAST_ORDINAL, type Recurrence } from '../domain/recurrence';

function formatList(items: string[]): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length <= 1) return lastItem;
  return getString('recurrence.list', { items: items.slice(0, -1).join(', '), lastItem });
}

function formatOrdinal(position: number): string {
  if (position === LAST_ORDINAL) return getString('recurrence.last');
  return getString('recurrence.position', { count: position, ordinal: true });
}

function formatPattern(recurrence: Recurrence, context: FormatContext): string {
  const { frequency, interval, weekOrdinals, monthDays } = recurrence;
  const rule = getString(`recurrence.${frequency}`, { count: interval });
  if (monthDays.length > 0) {
    return getString('recurrence.onMonthDays', { rule, ordinals: formatList(monthDays.map(formatOrdinal)) });
  }
  if (recurrence.weekdays.length === 0) return rule;
  const width = recurrence.weekdays.length > 2 ? 'short' : 'long';
  const weekdays = formatList(recurrence.weekdays.map((weekday) => formatWeekday(weekday, context, width)));
  if (weekOrdinals.length === 0) return getString('recurrence.onWeekdays', { rule, weekdays });
  const ordinals = formatList(weekOrdinals.map(formatOrdinal));
  return getString('recurrence.onOrdinalWeekdays', { rule, ordinals, weekdays });
}

/** "Does not repeat", or a rule such as "Every 2 weeks on Tuesday and Thursday, until Dec 9". */
export function formatRecurrence(recurrence: Recurrence | null, context: FormatContext): string {
  if (recurrence === null) return getString('recurrence.none');
  const rule = formatPattern(recurrence, context);
  const { until, count } = recurrence;
  if (until !== null) return getString('recurrence.until', { rule, date: formatDate(until, context, 'short') });
  return count === null ? rule : getString('recurrence.times', { rule, count });
}
