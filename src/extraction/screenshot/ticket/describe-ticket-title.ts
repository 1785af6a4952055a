import { describeName } from './ticket-names';
import type { AnnotatedLine } from '../../annotation/annotated-line';
import type { TextValue } from '../../assemble-event';
import { joinValues } from '../../join-values';
import {
  BAND_SUFFIXES,
  BILLING_ENDINGS,
  OPPONENT_LINKS,
  SUBTITLE_WORDS,
} from '../../locales/en/screenshot/ticket-words';
import { addFeature, insertRanked, type Score } from '../../scoring';
import { createNameValue } from '../screen/text-values';
import { measureFont } from '../screen/type-size';

const BILLING_WEIGHTS = {
  /** Per name above it. */
  position: -1.5,
  /** Per doubling of the font size. */
  size: 3,
  /** The line above ends with "presents" or "with". */
  introduced: 2,
  /** "Game 41". */
  numbered: -2,
  subtitle: -1,
};

const MIN_CONFIDENT_MARGIN = 2;

interface Billing extends Score<keyof typeof BILLING_WEIGHTS> {
  line: AnnotatedLine;
}

function introducesName({ tokens }: AnnotatedLine): boolean {
  const index = BILLING_ENDINGS.findStart(tokens);
  return BILLING_ENDINGS.findEnd(tokens, index) === tokens.length;
}

function rankNames(names: readonly AnnotatedLine[]): Billing[] {
  const billings: Billing[] = [];
  names.forEach((line, index) => {
    const billing: Billing = { weights: BILLING_WEIGHTS, score: 0, features: [], line };
    addFeature(billing, 'position', index);
    addFeature(billing, 'size', Math.log2(measureFont(line)));
    if (line.above && introducesName(line.above)) addFeature(billing, 'introduced');
    if (line.tokens[line.tokens.length - 1]?.kind === 'number') addFeature(billing, 'numbered');
    if (SUBTITLE_WORDS.occursIn(line.tokens)) addFeature(billing, 'subtitle');
    insertRanked(billings, billing);
  });
  return billings;
}

/** Returns `line` with the opponent after "vs" or the band after "and the", or no lines without one. */
function listLinkedLines(line: AnnotatedLine): AnnotatedLine[] {
  const { below, tokens } = line;
  if (!below) return [];
  const isLinked = OPPONENT_LINKS.startsAt(below.tokens, 0);
  if (isLinked && below.tokens.length === 1 && below.below) return [line, below, below.below];
  const continues =
    isLinked || OPPONENT_LINKS.startsAt(tokens, tokens.length - 1) || BAND_SUFFIXES.startsAt(below.tokens, 0);
  return continues ? [line, below] : [];
}

/** `names` are a ticket's lines that name something other than its venue, top to bottom. */
export function describeTicketTitle(names: readonly AnnotatedLine[]): TextValue | null {
  const [best, rival] = rankNames(names);
  if (!best) return null;
  const linkedNames = listLinkedLines(best.line).map((line) => createNameValue(line, 'linkedNames'));
  if (linkedNames.length > 0) return joinValues(linkedNames, ' ');
  const title = describeName(best.line, names, 'ticketBilling');
  if (rival && best.score - rival.score < MIN_CONFIDENT_MARGIN) title.reason = { code: 'title-ambiguous' };
  return title;
}
