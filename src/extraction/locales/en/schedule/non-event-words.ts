import { definePhrases } from '../../../grammar/phrase-set';

/** The whole text of a roster entry for a day without a shift. */
export const DAY_OFF_PHRASES = definePhrases(
  'day|time|requested|req? off',
  'rest day?',
  'not scheduled|working|available',
  '(you have)? no scheduled? shift|shifts scheduled|today?',
  'annual|sick|study|on? leave',
  'unavailable|pto|rdo|rto|vac|vacation|holiday|hol|sick|al|x|o',
  'a|n / l|a',
);

/** The whole text of a row on which nothing takes place. */
export const EMPTY_ROW_PHRASES = definePhrases(
  'bye week?',
  'open date',
  'closed|offline',
  'no game|games|match|fixture|event|events|meeting|seminar|colloquium|talk|lecture|workshop scheduled?',
  'no session|practice|rehearsal|concert|market scheduled?',
  'nothing planned|scheduled',
);

/** The whole text of a timetable slot between lessons. */
export const BREAK_PHRASES = definePhrases(
  'lunch|meal|morning|short|tea|coffee? break',
  'lunch|meal|recess|interval|closed',
  'free period?',
  'no|normal class|classes|lessons',
  'room|studio|gym|pool closed|closes',
  'private hire',
);

export const CANCELLATION_PHRASES = definePhrases('cancelled|canceled|postponed');
