import { defineWords, splitWords } from '../../../grammar/word-set';
import type { ColumnRole } from '../../../schedule/cells/cell';

/** A header has the first role that lists one of its words. */
export const COLUMN_HEADER_WORDS: [ColumnRole, string[]][] = [
  // These qualify a day or a time that is not the event's: "Arrival Time".
  ['other', splitWords('arrival arrive bus doors break registration deadline released')],
  ['end', splitWords('end ends finish finishes until out')],
  [
    'timing',
    splitWords(
      'date dates day days time times when schedule start starts begin begins from due kickoff kick ko timing timings pattern patterns',
    ),
  ],
  [
    'other',
    splitWords(`
      instructor instructors teacher faculty tutor lecturer professor coach leader speaker speakers presenter host
      provider doctor weight points contact notes note comments remarks price cost fee tickets status units credits
      section sec seat seats code id no crn hours hrs total duration length age ages grade week wk round result
      score tv snack snacks mode credit grading format component delivery nbr number campus level
      reading readings chapter chapters homework hw slides materials
      capacity availability affiliation institution organization organisation company`),
  ],
  ['person', splitWords('employee staff who volunteer volunteers person nurse assigned')],
  ['opponent', splitWords('opponent opponents opposition versus vs against')],
  [
    'location',
    splitWords(`
      location locations venue where room rooms place field court ground pitch rink site studio building bldg hall
      unit ward store facility address city stage`),
  ],
  ['homeTeam', splitWords('home')],
  ['awayTeam', splitWords('away visitor visitors visiting')],
  [
    'title',
    splitWords(`
      title event events activity activities topic subject description what name program programme film movie show
      artist band performer game match matchup fixture shift assignment task workshop holiday occasion service`),
  ],
  ['category', splitWords('class classes course module session paper exam type role position job department team')],
  ['end', splitWords('to')],
];

/** In the corner of a grid, these declare its rows to be people. */
export const PERSON_COLUMN_WORDS = defineWords('name names employee employees staff member associate volunteer');

export const TOTAL_ROW_WORDS = defineWords('total totals');

/** From Monday to Sunday. */
export const WEEKDAY_INITIALS = ['m', 't', 'w', 't', 'f', 's', 's'];
