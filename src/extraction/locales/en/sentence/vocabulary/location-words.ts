import { definePhrases } from '../../../../grammar/phrase-set';
import { defineWords } from '../../../../grammar/word-set';
import { CALL_SERVICE_NAMES, VENUE_NOUNS, WEAK_VENUE_NOUNS } from '../../annotation/venue-nouns';

/** Places of errands and private events, which flyers rarely name. */
const PERSONAL_PLACE_NOUNS = `
  apartment aquarium backyard bank branch city dealership district downtown headquarters home market place salon spa
  town valley`;

export const PLACE_NOUNS = defineWords(VENUE_NOUNS + WEAK_VENUE_NOUNS + PERSONAL_PLACE_NOUNS);

export const CALL_SERVICES = defineWords(`${CALL_SERVICE_NAMES} teams slack whatsapp hangouts meet`);

/** Verbs whose "at" or "in" is a particle: "look at", "hand in". */
export const PARTICLE_VERBS = {
  at: defineWords('look looking laugh aim glance yell good better'),
  in: defineWords(
    'check turn hand sign fill drop bring log clock move tune weigh sleep lie put send stand call dial phone plug lock trade interested participate enroll invest',
  ),
};

/** Verbs whose object can precede their particle: "let the dog in". */
export const SEPARABLE_VERBS = {
  in: defineWords('let bring pull push move take turn hand send drop plug check fill flying coming checking'),
  on: defineWords('turn switch log try sign'),
};

/** Event nouns whose possessive names a place: "the dentist's". */
export const PRACTITIONERS = defineWords('dentist doctor vet physio');

/** Objects of "at" or "in" that are no place. */
export const NON_PLACE_WORDS =
  defineWords(`least all once which latest earliest some same any time times lunch dinner breakfast bedtime sunset sunrise dawn
  dusk end beginning start moment advance order case person regards regard honor honour memory support celebration
  preparation total full general bed laws law addition charge touch need mind future meantime my me it that this there half
  spring summer fall autumn winter english spanish french cash
  hr accounting marketing sales finance engineering legal`);

/** Words that end the name of a place. */
export const PLACE_TERMINATORS =
  defineWords(`with w against vs versus for to about regarding re from by until between around before after is are was will has have that which
  where when so but or then plus also starting starts beginning every called named i we if as via instead and
  yeah ok okay add bring wear ask rsvp byob`);

/** Words that can join the parts of a place's name: "Museum of Art", "Cafe Rio on Main". */
export const PLACE_CONNECTORS = defineWords('of the & on in at near off - / . de');

/** Places that take "on" rather than "at". */
export const OUTDOOR_PLACE_WORDS = defineWords(
  'mt mount mountain lake island beach campus field court pitch playground grounds green lawn quad patio rooftop terrace pier trail street st avenue ave road rd boulevard blvd broadway',
);

/** Nouns whose name can continue with "for": "Center for Dance". */
export const INSTITUTION_NOUNS = defineWords('center centre institute school');

/** Nouns after "in" that hold entries or messages: "in my family group". */
export const CONTAINER_NOUNS = defineWords('group chat list app folder account phone');

/** Phrases that follow a place's name without being part of it. */
export const ROUTE_PHRASES = definePhrases('on my|the|our|your way');

export const PLACE_PREPOSITIONS = definePhrases('at|@|in|on|via|over|outside');

export const ROOM_BOOKINGS = definePhrases('book|reserve|schedule the');
export const ROOM_PURPOSES = definePhrases('room|boardroom for');

export const PLACEMENT_PHRASES = definePhrases('to put|place|leave|keep|throw|deposit|pack');
