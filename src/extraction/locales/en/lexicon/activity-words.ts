import { definePhraseDetector } from '../../../grammar/phrase-detector';
import { definePhrases, type PhraseSet } from '../../../grammar/phrase-set';
import { tokenizeLine } from '../../../grammar/tokenize-line';
import type { DayPart } from '../../../grammar/values';
import type { Word } from '../../../grammar/word-table';

/** A title's text, or its words when the caller already has them. */
export type Title = string | readonly Word[];

export const DOOR_WORDS = definePhrases('door|doors');

const WAKING_PHRASES = definePhrases('wake|get me|us? up');

const SLEEPING_PHRASES = definePhrases('to bed|sleep', 'bedtime');
const DEADLINE_PHRASES = definePhrases('due|deadline|submit|submission|closes|ends|expires');
const DAWN_ACTIVITIES = definePhrases('flight|airport|fishing|hunting|run|jog|hike');
const OUTDOOR_ACTIVITIES = definePhrases(
  '(walk|run|race|marathon|hike|cleanup|clean up|clean - up|litter pick|golf|5 k|10 k|yard sale|garage sale)',
);

const ACTIVITIES: [phrases: PhraseSet, dayPart: DayPart][] = [
  [
    definePhrases(
      'night|overnight|graveyard shift',
      '(work nights|working nights|late dinner|late night|red eye|bedtime)',
    ),
    'night',
  ],
  [
    definePhrases(
      '(breakfast|brunch|morning|sunrise|wake|get up|standup|school run)',
      'early start|shift|flight|train|meeting|call|class|run|swim',
    ),
    'morning',
  ],
  [
    definePhrases(
      '(dinner|supper|drinks|cocktail|cocktails|beer|beers|party|concert|gig|movie|movies|cinema|night|evening|gala|karaoke|trivia|pub|bed|sleep|fireworks|sunset|happy hour|comedy|pint|pints|bowling|poker|theatre|theater|film|opera|symphony|banquet|prom|bingo|sleepover|babysit|babysitting)',
    ),
    'evening',
  ],
  [
    definePhrases(
      '(meeting|appointment|appt|dentist|doctor|dr|vet|interview|exam|school|checkup|office|conference|delivery|inspection|surgery|lunch|coffee|test|scan|physio|hearing)',
    ),
    'midday',
  ],
];

const detectActivities = definePhraseDetector(ACTIVITIES.map(([phrases], index) => [1 << index, phrases]));

function listWords(title: Title): readonly Word[] {
  return typeof title === 'string' ? tokenizeLine(title, false) : title;
}

export function isWakingActivity(title: Title): boolean {
  return WAKING_PHRASES.occursIn(listWords(title));
}

/** Returns the part of day in which the activity in `title` usually occurs. */
export function findActivityDayPart(title: Title): DayPart | undefined {
  const bits = detectActivities(listWords(title));
  return bits === 0 ? undefined : ACTIVITIES.find((_activity, index) => bits & (1 << index))?.[1];
}

/** Returns whether the activity in `title` needs daylight. */
export function isOutdoorActivity(title: Title): boolean {
  return OUTDOOR_ACTIVITIES.occursIn(listWords(title));
}

export function isMorningActivity(title: Title): boolean {
  return findActivityDayPart(title) === 'morning' || isOutdoorActivity(title);
}

export function isSleepingActivity(title: Title): boolean {
  return SLEEPING_PHRASES.occursIn(listWords(title));
}

/** Returns whether the activity in `title` often starts before 6 in the morning. */
export function isDawnActivity(title: Title): boolean {
  return DAWN_ACTIVITIES.occursIn(listWords(title));
}

export function isDeadline(title: Title): boolean {
  return DEADLINE_PHRASES.occursIn(listWords(title));
}
