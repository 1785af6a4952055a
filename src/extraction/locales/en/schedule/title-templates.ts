const SHIFT_PERIOD = /^(?:early|late|mid|(?:long )?day|morning|afternoon|evening|night|overnight|twilight|swing)$/i;
const SEASON_WORDS =
  /\b(?:(?:game|match|season) )?(?:schedule|fixtures|fixture list|calendar)\b|\b(?:spring|summer|fall|autumn|winter|season|upcoming|(?:home )?(?:games|matches)|(?:match|game) ?(?:week|day)(?: \d+)?)\b|\b20\d\d(?:[-–/]\d{2,4})?\b/gi;

const MONTH_NAMES = /\b(?:january|february|march|april|may|june|july|august|september|october|november|december)\b/gi;

const SEPARATOR = /^[-–:|]*$/;

/** Starts a title that names only the other team. */
const OPPONENT_PREFIX = /^(?:(?:vs?|versus|at)\b|@)/i;

export const DEFAULT_SHIFT_TITLE = 'Work shift';

/** "Early" becomes "Early shift". A role such as "Cashier" is a title already. */
export function formatShiftTitle(shiftName: string): string {
  return SHIFT_PERIOD.test(shiftName) ? `${shiftName} shift` : shiftName;
}

/** Removes words such as "2027 Spring Schedule" from the heading of a season. */
export function getTeamName(heading: string): string {
  return heading
    .replace(SEASON_WORDS, '')
    .replace(MONTH_NAMES, '')
    .split(' ')
    .filter((word) => !SEPARATOR.test(word))
    .join(' ');
}

export function formatMatchTitle(teamName: string, opponent: string): string {
  return `${teamName} ${OPPONENT_PREFIX.test(opponent) ? '' : 'vs '}${opponent}`.trim();
}
