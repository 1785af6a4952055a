import { defineWords } from '../../grammar/word-set';

/** A line with one of these as a whole cell is the header of a pasted table. Words are lowercase, without spaces. */
export const DATE_COLUMN_HEADERS = defineWords('date dates day when startdate duedate eventdate');
