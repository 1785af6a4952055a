import { foldText, splitTokens } from '../../domain/text-folding';
import type { ExtractedEvent } from '../../extraction/types';

/** Ignores case, accents, punctuation and word order, so `PÉREZ, Ana` and `Ana Perez` have the same key. */
function getNameKey(personName: string): string {
  return splitTokens(foldText(personName)).sort().join(' ');
}

export function isSamePerson(name: string, otherName: string): boolean {
  return getNameKey(name) === getNameKey(otherName);
}

/** Lists each person once, in order of first appearance. */
export function listPersonNames(events: ExtractedEvent[]): string[] {
  const personNames = new Set(events.flatMap(({ personName }) => personName ?? []));
  return [...new Map([...personNames].map((personName) => [getNameKey(personName), personName])).values()];
}

/** An event without a person applies to everyone. */
export function filterEventsByPerson(events: ExtractedEvent[], selectedName: string): ExtractedEvent[] {
  return events.filter(({ personName }) => personName === null || isSamePerson(personName, selectedName));
}
