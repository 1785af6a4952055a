import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';

/** Plans that people name in messages, beyond the general event nouns. */
export const INFORMAL_ACTIVITIES = defineWords(`
  babysit babysitting badminton baseball basketball beer beers bouldering bowling camping climbing cocktails cricket curry
  cycling drink due electrician engineer facial film fishing fitting football footy frisbee golf grooming hiking hockey
  inspector installation jab kayaking manicure mot netball padel parcel pedicure pickleball pint pints pizza plumber poker ramen repair
  rugby sailing scan shopping skating skiing soccer softball squash surfing sushi swim swimming tacos technician tennis
  trim ultrasound vaccination volleyball walkthrough zumba`);

/** Event nouns that in a message are usually verbs or units of time, unless another noun qualifies them. */
export const DEPENDENT_NOUNS = defineWords(`
  activities ball bee benefit challenge chat classic club con course cup date day days drive due eve evening event final
  formal fry hack meet morning night nights opening series talk talks week weekend`);

/** Event nouns that say little about the event. */
export const GENERIC_NOUNS = defineWords(
  'appointment appointments appt booking reservation visit visits call meeting session service ride run show work',
);

/** Words of conversation that are never part of an event's or a place's name. */
export const CONVERSATION_WORDS = defineWords(`
  hi hey hello dear yo hiya oh ah ahh ugh lol haha hahaha omg btw fyi ok okay k yes yeah yep yup ya yay no nope nah sure
  sorry thanks thank thx ty pls plz cheers ta mate guys all everyone folks dude bro babe hun love great good cool nice
  perfect awesome amazing brilliant lovely fine deal done sweet ace sound sounds alright well right wow x xx same
  u ur im ive ill id lets let theres thats whats youre can't cant won't wont doesn't didn't isn't
  what when where who why how which any some another other more much many one ones there here anyone someone somebody
  just still also again too only really actually maybe instead already now soon later earlier back up out off over ish
  originally officially planned happening finally definitely probably usual upcoming scheduled booked confirmed reminder remember forget free available
  want wanna need needs gonna gotta get gets getting got comes goes lands arrives grab grabbing go going come coming make making take taking bring
  fancy like see watch play playing join try say think thinking know book offer cover host hosting having doing
  throwing planning attend confirm confirming cancel move moved moving change changed push pushed start starts starting returns works
  did shall might must invite invited miss keep catch meet check help put set hope looking heads`);

/** Words that attach a name or a topic to an activity: "dinner with Ana". */
export const ACTIVITY_LINKS = defineWords('with for vs v against');
export const NAME_CONNECTORS = defineWords("the and of & 's . - '");
export const COMPOUND_ACTIVITIES = definePhrases(
  '(town hall|open house|open mic|happy hour|oil change|get together|all hands)',
);
export const SERVICE_INTRODUCERS = definePhrases('your');
export const SHOW_INTRODUCERS = definePhrases(
  'tickets|ticket|seats|tix for|to see?',
  '(registering|registered|signing up|signed up) for',
  '(to see|go see|wanna see|seeing|watch|watching)',
);
