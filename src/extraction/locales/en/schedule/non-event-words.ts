import { definePhrases } from '../../../grammar/phrase-set';

/** The whole text of a roster entry for a day without a shift. */
export const DAY_OFF_PHRASES = definePhrases(
  'day|time|requested|req? off',
  'rest day?',
  'not scheduled|working|available',
  'no shift|shifts scheduled?',
  'annual|sick|study|on? leave',
  'unavailable|pto|rdo|rto|vac|vacation|holiday|hol|sick|al|x|o',
  'a|n / l|a',
);

/** The whole text of a row on which nothing takes place. */
export const EMPTY_ROW_PHRASES = definePhrases(
  'bye week?',
  'open date',
  'cancelled|canceled|postponed',
  'no game|games|match|fixture|event|events scheduled?',
  'nothing planned|scheduled',
);

/** The whole text of a timetable slot between lessons. */
export const BREAK_PHRASES = definePhrases(
  'lunch|morning|short|tea|coffee? break',
  'lunch|recess|interval|closed',
  'free period?',
  'no class|classes',
);
