import { hasOrdinaryMeaning } from './named-day-checks';
import { keepValue } from './pattern-parts';
import type { Weekday } from '../../../../domain/time';
import { defineRule, type MatchPredicate, type Rule } from '../../../grammar/rule';
import { getToken, getTokenText, hasCategory } from '../../../grammar/token';
import type { HolidayDate } from '../../../grammar/values';
import { defineWords } from '../../../grammar/word-set';
import { getEasterDay, getEpochDay, getOrdinalWeekday, getWeekdayOnOrAfter } from '../../../resolution/calendar-math';

type GetHolidayDay = HolidayDate['getEpochDay'];

const HOLIDAY_CUES = defineWords('on before after until through by this next following every from');
const STRONG_HOLIDAY_CUES = defineWords('on until through');
const RELATIONS = defineWords('before after of');

/** Before a name, a holiday needs a strong cue ("on Easter brunch") or a relation ("the day after Easter brunch"). */
const statesDate: MatchPredicate = (tokens, startIndex, endIndex) => {
  const cue = getTokenText(tokens, startIndex - 1);
  const head = getToken(tokens, startIndex - 2);
  const followsTimeNoun = head?.text === 'weekend' || hasCategory(head, 'unit') || hasCategory(head, 'weekday');
  if (STRONG_HOLIDAY_CUES.has(cue) || (followsTimeNoun && RELATIONS.has(cue))) return true;
  return HOLIDAY_CUES.has(cue) && !hasCategory(tokens[endIndex], 'name');
};

function defineFixedDay(month: number, day: number): GetHolidayDay {
  return (year) => getEpochDay(year, month, day);
}

function defineOrdinalDay(month: number, ordinal: number, weekday: Weekday): GetHolidayDay {
  return (year) => getOrdinalWeekday(year, month, ordinal, weekday);
}

function defineOffsetDay(getBaseDay: GetHolidayDay, dayCount: number): GetHolidayDay {
  return (year, region) => getBaseDay(year, region) + dayCount;
}

function defineRegionalDay(
  getDefaultDay: GetHolidayDay,
  regions: string[],
  getRegionalDay: GetHolidayDay,
): GetHolidayDay {
  return (year, region) => (regions.includes(region) ? getRegionalDay : getDefaultDay)(year, region);
}

/** Returns the date function of each holiday, keyed by its names. */
function listHolidays(): Record<string, GetHolidayDay> {
  const getThanksgivingDay = defineOrdinalDay(11, 4, 4);
  const getMotheringSunday = defineOffsetDay(getEasterDay, -21);
  return {
    "new year|new years|new year 's|new years day|new year 's day": defineFixedDay(1, 1),
    'mlk day|martin luther king day|martin luther king jr day': defineOrdinalDay(1, 3, 1),
    'australia day': defineFixedDay(1, 26),
    'groundhog day': defineFixedDay(2, 2),
    "valentines|valentine 's|valentines day|valentine 's day|st valentines day|st valentine 's day": defineFixedDay(
      2,
      14,
    ),
    'super bowl sunday': defineOrdinalDay(2, 2, 7),
    "presidents day|presidents ' day|president 's day": defineOrdinalDay(2, 3, 1),
    "international women 's day|international womens day": defineFixedDay(3, 8),
    "st patrick 's day|st patricks day|saint patrick 's day|saint patricks day|saint patrick|st paddy 's day":
      defineFixedDay(3, 17),
    "april fools|april fools day|april fool 's day|april fools ' day": defineFixedDay(4, 1),
    'mardi gras|fat tuesday|shrove tuesday|pancake day|pancake tuesday': defineOffsetDay(getEasterDay, -47),
    'ash wednesday': defineOffsetDay(getEasterDay, -46),
    'mothering sunday': getMotheringSunday,
    'palm sunday': defineOffsetDay(getEasterDay, -7),
    'maundy thursday|holy thursday': defineOffsetDay(getEasterDay, -3),
    'good friday|holy friday': defineOffsetDay(getEasterDay, -2),
    'holy saturday|easter saturday': defineOffsetDay(getEasterDay, -1),
    'easter|easter day|easter sunday': getEasterDay,
    'easter monday': defineOffsetDay(getEasterDay, 1),
    'pentecost|pentecost sunday|whit sunday': defineOffsetDay(getEasterDay, 49),
    'whit monday': defineOffsetDay(getEasterDay, 50),
    'trinity sunday': defineOffsetDay(getEasterDay, 56),
    'tax day': defineFixedDay(4, 15),
    'earth day': defineFixedDay(4, 22),
    'anzac day': defineFixedDay(4, 25),
    "may day|workers day|workers ' day|international workers day|international workers ' day": defineFixedDay(5, 1),
    'cinco de mayo': defineFixedDay(5, 5),
    "mothers day|mother 's day": defineRegionalDay(defineOrdinalDay(5, 2, 7), ['GB', 'IE'], getMotheringSunday),
    'victoria day': (year) => getWeekdayOnOrAfter(getEpochDay(year, 5, 18), 1),
    'memorial day': defineOrdinalDay(5, -1, 1),
    "fathers day|father 's day": defineRegionalDay(defineOrdinalDay(6, 3, 7), ['AU', 'NZ'], defineOrdinalDay(9, 1, 7)),
    'flag day': defineFixedDay(6, 14),
    juneteenth: defineFixedDay(6, 19),
    'canada day': defineFixedDay(7, 1),
    'independence day': defineRegionalDay(defineFixedDay(7, 4), ['IN'], defineFixedDay(8, 15)),
    'labor day|labour day': defineOrdinalDay(9, 1, 1),
    "columbus day|indigenous peoples day|indigenous peoples ' day": defineOrdinalDay(10, 2, 1),
    halloween: defineFixedDay(10, 31),
    "all saints day|all saints ' day": defineFixedDay(11, 1),
    'bonfire night|guy fawkes night': defineFixedDay(11, 5),
    "veterans day|veteran 's day|veterans ' day|remembrance day": defineFixedDay(11, 11),
    'remembrance sunday': defineOrdinalDay(11, 2, 7),
    'thanksgiving|thanksgiving day': defineRegionalDay(getThanksgivingDay, ['CA'], defineOrdinalDay(10, 2, 1)),
    'black friday': defineOffsetDay(getThanksgivingDay, 1),
    'cyber monday': defineOffsetDay(getThanksgivingDay, 4),
    'giving tuesday': defineOffsetDay(getThanksgivingDay, 5),
    'advent sunday': (year) => getWeekdayOnOrAfter(getEpochDay(year, 11, 27), 7),
    'christmas eve|xmas eve': defineFixedDay(12, 24),
    'christmas|christmas day|xmas|xmas day': defineFixedDay(12, 25),
    'boxing day': defineFixedDay(12, 26),
    "new years eve|new year 's eve|nye": defineFixedDay(12, 31),
  };
}

export const createHolidayRules = (): Rule[] => [
  ...Object.entries(listHolidays()).map(([names, getHolidayDay]) =>
    defineRule({
      id: `holiday-${names.split('|', 1).join().replace(/\W+/g, '-')}`,
      category: 'holiday',
      pattern: `(${names})`,
      createValue: () => ({ type: 'holiday', getEpochDay: getHolidayDay, year: null }),
      examples: names.split('|'),
    }),
  ),
  defineRule({
    id: 'holiday',
    category: 'date',
    pattern: '<holiday>',
    createValue: keepValue,
    isApplicable: (tokens, startIndex) => !hasOrdinaryMeaning(tokens, startIndex),
    isLatent: (_holiday, tokens, startIndex, endIndex) => !statesDate(tokens, startIndex, endIndex),
    examples: ['on {Christmas Eve}', 'until {Easter} choir meets'],
    counterexamples: ['Christmas party', 'the next Halloween parade', 'sounds good Friday'],
  }),
  defineRule({
    id: 'holiday-year',
    category: 'date',
    pattern: '<holiday> of|in? <year>',
    createValue: (holiday, year) => ({ ...holiday, year }),
    isLatent: (_holiday, tokens, startIndex) => !HOLIDAY_CUES.has(getTokenText(tokens, startIndex - 1)),
    examples: ['Easter 2029'],
  }),
];
