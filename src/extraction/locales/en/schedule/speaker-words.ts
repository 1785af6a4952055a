import { defineWords } from '../../../grammar/word-set';

export const HONORIFICS = defineWords('dr prof professor sir dame mr mrs ms');

/** Common given names that seldom start a title or a venue. */
export const GIVEN_NAMES = defineWords(`
  aaron adam adrian ahmed aisha alan albert alex alexander alexandra ali alice alicia alison amanda amit amy ana andrea
  andreas andrew andy angela anil anita ann anna anne anthony antonio arjun arthur ashley barbara barry ben benjamin
  beth bob brad brenda brian bruce bryan carl carla carlos carol caroline catherine charles charlie chris christina
  christine christopher claire clara claudia colin craig cynthia dan daniel danielle dave david deborah deepak denise
  dennis derek diana diane diego donald donna doug douglas edward elena elizabeth ellen emily emma eric erica erik erin
  ethan eva evan fatima fiona francesca frank fred gabriel gary george gordon graham greg gregory hannah harry heather
  helen henry ian irene isabel ivan jack jacob james jamie jane janet jason javier jean jeff jeffrey jennifer jenny
  jeremy jessica jill jim jing joan joanna joe joel john jon jonathan jorge jose joseph josh joshua juan judith judy
  julia julian julie justin karen karl kate katherine kathleen kathryn katie keith kelly ken kenneth kevin kim kristen
  kyle larry laura lauren leah leslie linda lisa liz louise lucy luis luke marco marcus margaret maria marie mark martha
  martin mary matt matthew megan mei melissa michael michelle miguel mike mohammed monica muhammad nancy naomi natalie
  nathan neil nicholas nick nicola nicole nina noah oliver olivia omar pablo pamela patricia patrick paul paula pedro
  peter phil philip priya rachel rahul raj ravi rebecca richard rick rob robert roberto robin roger ron roy ruth ryan
  sally sam samantha samuel sandra sanjay sara sarah scott sean sharon simon sofia sophie stefan stephanie stephen steve
  steven stuart susan tara ted teresa thomas tim timothy tina todd tom tony tyler valerie vanessa victor vijay vincent
  walter wei wendy william yuki zachary zoe`);

/** Separate a speaker from an affiliation in one line. */
export const AFFILIATION_SEPARATORS = defineWords(', [');

/** In a heading, these make the people of a schedule its speakers. */
export const TALK_WORDS = defineWords(`
  talk talks lecture lectures seminar seminars webinar webinars colloquium colloquia symposium conference speaker
  speakers workshop workshops`);
