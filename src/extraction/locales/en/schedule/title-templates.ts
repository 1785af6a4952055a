const SHIFT_PERIOD = /^(?:early|late|mid|(?:long )?day|morning|afternoon|evening|night|overnight|twilight|swing)$/i;
const SEASON_WORDS =
  /\b(?:(?:game|match|season) )?(?:schedule|fixtures|fixture list|calendar)\b|\b(?:spring|summer|fall|autumn|winter|season)\b|\b20\d\d(?:[-–/]\d{2,4})?\b/gi;

/** Starts a title that names only the other team. */
export const OPPONENT_PREFIX = /^(?:(?:vs?|versus|at)\b|@)/i;

export const DEFAULT_SHIFT_TITLE = 'Work shift';

/** "Early" becomes "Early shift". A role such as "Cashier" is a title already. */
export function formatShiftTitle(shiftName: string): string {
  return SHIFT_PERIOD.test(shiftName) ? `${shiftName} shift` : shiftName;
}

/** `heading` names the team, possibly among words such as "2027 Spring Schedule". */
export function formatMatchTitle(heading: string, opponent: string): string {
  const teamName = heading
    .replace(SEASON_WORDS, '')
    .split(' ')
    .filter((word) => !/^[-–:|]*$/.test(word))
    .join(' ');
  return `${teamName} ${OPPONENT_PREFIX.test(opponent) ? '' : 'vs '}${opponent}`.trim();
}
