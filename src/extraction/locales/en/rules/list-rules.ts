import { createAnaphoricRules } from './anaphoric-rules';
import { createClockRules } from './clock-rules';
import { createContactRules } from './contact-rules';
import { createDateListRules } from './date-list-rules';
import { createDateRangeRules } from './date-range-rules';
import { createDateRules } from './date-rules';
import { createDayOfMonthRules } from './day-of-month-rules';
import { createDurationRules } from './duration-rules';
import { createHolidayRules } from './holiday-rules';
import { createIntervalRules } from './interval-rules';
import { createLeadTimeRules } from './lead-time-rules';
import { createMonthlyRules } from './monthly-rules';
import { createNumberRules } from './number-rules';
import { createNumericDateRules } from './numeric-date-rules';
import { createOffsetRules } from './offset-rules';
import { createPeriodRules } from './period-rules';
import { createPostcodeRules } from './postcode-rules';
import { createPriceRules } from './price-rules';
import { createQuantityRules } from './quantity-rules';
import { createRoomRules } from './room-rules';
import { createStreetRules } from './street-rules';
import { createTimeRangeRules } from './time-range-rules';
import { createTimeRules } from './time-rules';
import { createTimeZoneRules } from './time-zone-rules';
import { createWeekRangeRules } from './week-range-rules';
import { createWeekdayDateRules } from './weekday-date-rules';
import { createWeekdaySetRules } from './weekday-set-rules';
import { createWeeklyRules } from './weekly-rules';
import type { Rule } from '../../../grammar/rule';

/** Returns the rules that speech, text and photos share. Their order has no effect on the result. */
export function listRules(): Rule[] {
  return [
    createAnaphoricRules,
    createClockRules,
    createContactRules,
    createDateListRules,
    createDateRangeRules,
    createDateRules,
    createDayOfMonthRules,
    createDurationRules,
    createHolidayRules,
    createIntervalRules,
    createLeadTimeRules,
    createMonthlyRules,
    createNumberRules,
    createNumericDateRules,
    createOffsetRules,
    createPeriodRules,
    createPostcodeRules,
    createPriceRules,
    createQuantityRules,
    createRoomRules,
    createStreetRules,
    createTimeRangeRules,
    createTimeRules,
    createTimeZoneRules,
    createWeekdayDateRules,
    createWeekdaySetRules,
    createWeeklyRules,
    createWeekRangeRules,
  ].flatMap((createRules) => createRules());
}
