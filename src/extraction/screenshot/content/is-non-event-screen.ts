import { isDayName } from '../../annotation/field-spans';
import { isDaySpan } from '../../grammar/span';
import type { Reference } from '../../resolution/reference';
import { countRole, type Screen } from '../screen/screen';
import { findSentDate, hasDateBadges, isTimestampLine, resolveSentDay } from '../screen/timestamps';

const MIN_HISTORY_ENTRY_COUNT = 3;
const MAX_HISTORY_AGE_DAYS = 180;
/** "H:72° L:55°". */
const MAX_TEMPERATURE_LENGTH = 12;
const MIN_TEMPERATURE_COUNT = 3;

/** An inbox, a call log or a bank statement lists the newest entry first. A schedule never does. */
function isHistoryList({ lines }: Screen, reference: Reference): boolean {
  const timestamps = lines.filter(isTimestampLine);
  if (timestamps.length < MIN_HISTORY_ENTRY_COUNT) return false;
  // Weekdays alone have no order in time: a weekly timetable can list them in any.
  if (timestamps.every(({ spans }) => findSentDate(spans)?.type === 'weekday')) return false;
  const days = timestamps.map(({ spans }) => resolveSentDay(spans, reference));
  const isNewestFirst = days.every((day, index) => day <= (index === 0 ? reference.today : (days[index - 1] ?? day)));
  const age = reference.today - (days[days.length - 1] ?? 0);
  return isNewestFirst && age <= MAX_HISTORY_AGE_DAYS && new Set(days).size >= MIN_HISTORY_ENTRY_COUNT;
}

/** The weekdays on a map's page for a shop are its opening hours. */
function isBusinessListing(screen: Screen): boolean {
  return (
    countRole(screen, 'openingStatus') > 0 &&
    !hasDateBadges(screen.lines) &&
    screen.lines.every(({ spans }) =>
      spans.every((span) => !isDaySpan(span) || (isDayName(span) && span.kind !== 'recurrence')),
    )
  );
}

function isForecast({ lines }: Screen): boolean {
  let temperatureCount = 0;
  for (const { text } of lines) if (text.length <= MAX_TEMPERATURE_LENGTH && text.includes('°')) temperatureCount++;
  return temperatureCount >= MIN_TEMPERATURE_COUNT;
}

/** Returns whether no date or time on `screen` can be that of an upcoming event. */
export function isNonEventScreen(screen: Screen, reference: Reference): boolean {
  if (!screen.hasStatusBar) return false;
  return (
    countRole(screen, 'nonEventHeading') > 0 ||
    isForecast(screen) ||
    isBusinessListing(screen) ||
    isHistoryList(screen, reference)
  );
}
