import type { DayPart } from '../../../grammar/values';

export const WAKING_ACTIVITY = /\b(?:wake|get) (?:me |us )?up\b/i;

const ACTIVITIES: [pattern: RegExp, dayPart: DayPart][] = [
  [/\b(?:breakfast|brunch|morning|sunrise|wake|get up|standup|school run)\b/i, 'morning'],
  [
    /\b(?:dinner|supper|drinks|cocktails?|beers?|party|concert|gig|movies?|cinema|night|evening|gala|karaoke|trivia|pub|bed|bedtime|sleep|fireworks|sunset|happy hour|comedy|pints?|bowling|poker|theat(?:re|er)|film)\b/i,
    'evening',
  ],
  [
    /\b(?:meeting|appointment|appt|dentist|doctor|dr|vet|interview|exam|school|checkup|office|conference|delivery|inspection|surgery|lunch|coffee)\b/i,
    'midday',
  ],
];

/** Returns the part of day in which the activity in `title` usually occurs. */
export function findActivityDayPart(title: string): DayPart | undefined {
  return ACTIVITIES.find(([pattern]) => pattern.test(title))?.[1];
}
