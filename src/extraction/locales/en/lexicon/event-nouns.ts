import { defineWords } from '../../../grammar/word-set';

const EVENT_NOUNS = defineWords(`
  agm anniversary appointment appt assembly assessment auction audit audition banquet baptism barbecue barbeque bash
  bazaar bbq bingo birthday booking bootcamp breakfast briefing brunch call camp carnival catchup celebration ceremony
  championship chat checkup choir christening class cleaning cleanup clinic club coffee competition concert conference
  consult consultation contest convention cookout course cruise dance date deadline debate debrief delivery demo dentist
  dinner discussion doctor drinks drive election event exam exercise exhibit exhibition expo fair fest festival fete
  flight forum fundraiser funeral gala game gathering gig graduation gym hackathon haircut hangout hearing hike holiday
  huddle inspection interview kickoff launch lecture lesson lunch luncheon marathon market mass massage match meal meet
  meeting meetup mixer movie mtg night offsite opening orientation outing parade party performance physio pickup picnic
  pilates playdate potluck practice premiere presentation prom quiz race rally reading reception recital rehearsal
  reservation retreat retro retrospective reunion review ride run sale screening seminar service session shift shoot
  show showcase shower sleepover social standup summit supper surgery symposium sync talk tasting test therapy tour
  tournament training trip tryout tutorial tutoring vacation vet viewing vigil visit walk webinar wedding workout
  workshop yoga`);

/** Returns whether the lowercase `word`, singular or plural, names a kind of event. */
export function isEventNoun(word: string): boolean {
  if (EVENT_NOUNS.has(word)) return true;
  return word.endsWith('s') && (EVENT_NOUNS.has(word.slice(0, -1)) || EVENT_NOUNS.has(word.slice(0, -2)));
}
