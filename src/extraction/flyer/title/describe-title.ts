import { listAlternatives } from './list-alternatives';
import type { TitleCandidate } from './score-heading';
import type { SourceSpan } from '../../../domain/source-document';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import { CUES, hasCue } from '../../annotation/cues';
import { formatName, repairGlyphs } from '../../annotation/format-name';
import { getPhraseSpan, type Phrase } from '../../annotation/phrase';
import type { TextValue } from '../../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../../extracted-field';
import { COUPLE_CONNECTIVES } from '../../locales/en/annotation/connective-words';
import { formatAppointmentTitle, formatWeddingTitle } from '../../locales/en/flyer/title-templates';
import { hasFeature } from '../../scoring';
import type { Flyer } from '../flyer';

/** A title that leads the next candidate by less than this score is flagged. */
const MIN_CONFIDENT_MARGIN = 1;
const MIN_CONFIDENT_LINK_SCORE = 0.4;
/** Beside mixed-case lines, a line of capitals up to this length is kept as an acronym. */
const MAX_ACRONYM_LENGTH = 4;
const SEPARATORS = /[\s!"'(),.:;?-]/g;

/** Punctuation between the lines of a heading belongs to it; around it, only a question mark does. */
function getHeadingSpans(phrases: readonly Phrase[]): SourceSpan[] {
  return phrases.map((phrase, index) => {
    const span = getPhraseSpan(phrase);
    if (phrase.line.fieldSpans.length > 0) return span;
    if (index > 0 && phrase.startIndex <= 1) span.start = 0;
    if (index < phrases.length - 1 && phrase.endIndex >= phrase.line.tokens.length - 2)
      span.end = phrase.line.text.length;
    else if (phrase.line.text.startsWith('?', span.end)) span.end++;
    return span;
  });
}

function formatHeading(phrases: readonly Phrase[]): string {
  const texts = getHeadingSpans(phrases).map(
    ({ start, end }, index) => phrases[index]?.line.text.slice(start, end) ?? '',
  );
  const text = texts.join(' ');
  if (texts.length === 1 || text === text.toUpperCase()) return formatName(text);
  return texts.map((part) => (part.length > MAX_ACRONYM_LENGTH ? formatName(part) : repairGlyphs(part))).join(' ');
}

function getComparisonKey(text: string): string {
  return text.replace(SEPARATORS, '').toLowerCase();
}

/** A card's largest text names a provider or a couple, and its small print the occasion. */
function addOccasion(text: string, title: TitleCandidate, flyer: Flyer): string {
  if (hasFeature(title, 'eventNoun')) return text;
  if (hasCue(flyer, CUES.appointment)) return formatAppointmentTitle(hasFeature(title, 'boilerplate') ? '' : text);
  const isWedding =
    hasCue(flyer, CUES.wedding) &&
    title.phrases.some(({ line }) => line.tokens.some((token) => COUPLE_CONNECTIVES.has(token.text)));
  return isWedding ? formatWeddingTitle(text) : text;
}

export function describeTitle(
  candidates: readonly TitleCandidate[],
  flyer: Flyer,
  locationLines: readonly AnnotatedLine[],
): TextValue | null {
  const title = candidates[0];
  if (!title) return null;
  const heading = formatHeading(title.phrases);
  const text = addOccasion(heading, title, flyer);
  const alternatives = text === heading ? [] : [heading];
  const keys = [getComparisonKey(heading)];
  for (const phrases of listAlternatives(title, candidates, locationLines)) {
    if (alternatives.length === MAX_ALTERNATIVE_COUNT) break;
    const alternative = formatHeading(phrases);
    const key = getComparisonKey(alternative);
    if (!keys.includes(key)) alternatives.push(alternative);
    keys.push(key);
  }
  const isAmbiguous =
    title.score - (candidates[1]?.score ?? -Infinity) < MIN_CONFIDENT_MARGIN ||
    title.links.some((link) => Math.abs(link.score) < MIN_CONFIDENT_LINK_SCORE);
  return {
    text,
    spans: getHeadingSpans(title.phrases),
    alternatives,
    reason: isAmbiguous ? { code: 'title-ambiguous' } : null,
    trace: ['prominence', ...title.features],
  };
}
