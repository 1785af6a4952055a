import { defineWords } from '../../../grammar/word-set';
import { EVENT_NOUNS } from '../annotation/event-nouns';

/** Events that people put in their own calendars and rarely advertise. */
const PERSONAL_EVENT_NOUNS = `
  appointment appt assessment audit booking call catchup checkup choir cleaning clinic club coffee consult
  consultation date deadline debrief delivery dentist doctor drinks election exam exercise flight gym haircut
  hearing holiday huddle inspection interview lesson mass massage meal mtg offsite physio pickup pilates
  playdate practice reservation retro retrospective review shift shoot standup surgery sync test therapy
  tryout tutoring vacation vet viewing visit workout
  ballet baseball basketball bowling church football golf gymnastics hockey karate piano rugby soccer softball swim
  swimming tennis volleyball`;

const ALL_EVENT_NOUNS = defineWords(EVENT_NOUNS + PERSONAL_EVENT_NOUNS);

/** Returns whether the lowercase `word`, singular or plural, names a kind of event. */
export function isEventNoun(word: string): boolean {
  return ALL_EVENT_NOUNS.has(word) || (word.endsWith('s') && ALL_EVENT_NOUNS.has(word.slice(0, -1)));
}
