import { isPersonName } from './is-person-name';
import type { Segment } from './segments';
import { CUES, hasCue } from '../../annotation/cues';
import { hasRoom } from '../../annotation/rooms';
import { getTokenText } from '../../grammar/token';
import { HONORIFICS, TALK_WORDS } from '../../locales/en/schedule/speaker-words';
import { type Cell, hasWord } from '../cells/cell';
import { getRatio } from '../collections';

/** The segments of one entry, and the index of the first that names a person, or -1. */
interface PersonMention {
  segments: readonly Segment[];
  index: number;
}

/** The fraction of entries that must name a person at one position for all entries to have a speaker there. */
const MIN_SPEAKER_RATIO = 0.5;
const MIN_CREDENTIAL_RATIO = 0.5;
const MIN_AFFILIATION_RATIO = 0.3;
/** A shorter line is the wrapped end of the affiliation above it. */
const MIN_TALK_TITLE_TOKEN_COUNT = 3;

function isAffiliation(segment: Segment | undefined): boolean {
  return hasCue(segment, CUES.organization) && !hasCue(segment, CUES.venueNoun);
}

/** Returns whether `segments` end with a person and an affiliation, and `next` is long enough to be their talk. */
export function endsWithAffiliation(segments: readonly Segment[], next: Cell): boolean {
  if (segments.length < 2 || next.tokens.length < MIN_TALK_TITLE_TOKEN_COUNT || !next.tokens[0]?.isCapitalized)
    return false;
  const [person, affiliation] = segments.slice(-2);
  return person !== undefined && isAffiliation(affiliation) && isPersonName(person.opening);
}

function hasCredentials({ segments, index }: PersonMention): boolean {
  const person = segments[index];
  if (!person) return false;
  return (
    HONORIFICS.has(getTokenText(person.cell.tokens, person.opening.startIndex)) ||
    (index > 0 && person.venueLikelihood > 0) ||
    isAffiliation(person) ||
    isAffiliation(segments[index + 1])
  );
}

function isStatedField({ cell, opening }: Segment): boolean {
  return cell.role === 'location' || cell.role === 'title' || hasRoom(opening);
}

function markSpeaker({ segments, index }: PersonMention, hasAffiliations: boolean): void {
  const speaker = segments[index];
  const next = segments[index + 1];
  if (!speaker || isStatedField(speaker)) return;
  speaker.isSpeaker = true;
  speaker.venueLikelihood = 0;
  if (next && hasAffiliations && !isStatedField(next))
    next.isDetail ||= isAffiliation(next) || next.venueLikelihood > 0;
}

/**
 * In a series of talks, sets `isSpeaker` on each speaker and `isDetail` on each affiliation, so that neither outranks
 * the title or the venue. The performers of a concert series have no credentials and remain titles.
 */
export function markSpeakers(segmentLists: readonly Segment[][], sharedCells: readonly Cell[]): void {
  const mentions = segmentLists.map((segments) => ({
    segments,
    index: segments.findIndex(({ opening }) => isPersonName(opening)),
  }));
  const people = mentions.filter(({ index }) => index >= 0);
  const first = people[0];
  if (!first) return;
  if (getRatio(people, hasCredentials) < MIN_CREDENTIAL_RATIO && !sharedCells.some((cell) => hasWord(cell, TALK_WORDS)))
    return;

  const hasAffiliations =
    getRatio(people, ({ segments, index }) => isAffiliation(segments[index + 1])) >= MIN_AFFILIATION_RATIO;
  const isRegular =
    people.length >= MIN_SPEAKER_RATIO * mentions.length && people.every(({ index }) => index === first.index);
  for (const { segments, index } of mentions) {
    if (index >= 0) markSpeaker({ segments, index }, hasAffiliations);
    else if (isRegular && segments.length === first.segments.length && !hasCue(segments[first.index], CUES.eventNoun))
      markSpeaker({ segments, index: first.index }, hasAffiliations);
  }
}
