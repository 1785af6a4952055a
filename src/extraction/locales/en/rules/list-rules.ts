import { createAddressRules } from './address-rules';
import { createClockRules } from './clock-rules';
import { createDateRangeRules } from './date-range-rules';
import { createDateRules } from './date-rules';
import { createDetailRules } from './detail-rules';
import { createDurationRules } from './duration-rules';
import { createHolidayRules } from './holiday-rules';
import { createLeadTimeRules } from './lead-time-rules';
import { createNumberRules } from './number-rules';
import { createRecurrenceRules } from './recurrence-rules';
import { createRelativeDateRules } from './relative-date-rules';
import { createTimeRules } from './time-rules';
import { createTimeZoneRules } from './time-zone-rules';
import { createWeekdaySetRules } from './weekday-set-rules';
import type { Rule } from '../../../grammar/rule';

/** Returns the rules that speech, text and photos share. Their order has no effect on the result. */
export function listRules(): Rule[] {
  return [
    createAddressRules,
    createClockRules,
    createDateRangeRules,
    createDateRules,
    createDetailRules,
    createDurationRules,
    createHolidayRules,
    createLeadTimeRules,
    createNumberRules,
    createRecurrenceRules,
    createRelativeDateRules,
    createTimeRules,
    createTimeZoneRules,
    createWeekdaySetRules,
  ].flatMap((createRules) => createRules());
}
