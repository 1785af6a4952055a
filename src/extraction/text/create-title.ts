import type { TitleCandidate } from './rank-titles';
import type { Clause } from './read-clause';
import { formatTerms, listSourceSpans, type Term } from './terms';
import { convertCapitalsToTitleCase } from '../../domain/title-case';
import type { TextValue } from '../assemble-event';
import { MAX_ALTERNATIVE_COUNT } from '../extracted-field';
import { NON_TITLE_STARTERS, PURPOSE_LINKS } from '../locales/en/sentence/clause-phrases';

/** With a smaller lead over the next candidate, the title is flagged. */
const DECISIVE_MARGIN = 1;
const MAX_CONFIDENT_TERM_COUNT = 16;

function formatTitle({ lineText }: Clause, terms: readonly Term[], suffix = ''): string {
  const text = convertCapitalsToTitleCase(formatTerms(lineText, terms) + suffix);
  return /^.[A-Z]/.test(text) ? text : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Offers the title without its purpose or attendees: "Lunch" for "Lunch with Ana". */
function listShortTitles(clause: Clause): string[] {
  const { title } = clause.titleTerms;
  const linkIndex = title.findIndex(({ text }, index) => index > 0 && PURPOSE_LINKS.has(text));
  return linkIndex < 0 ? [] : [formatTitle(clause, title.slice(0, linkIndex))];
}

/** Formats the best of `candidates`. A place in its clause stays in the title unless it is the event's `venue`. */
export function createTitle(candidates: readonly TitleCandidate[], venue: TextValue | null): TextValue | null {
  const best = candidates[0];
  if (best === undefined) return null;
  const { clause } = best.statement;
  const { title } = clause.titleTerms;
  const texts = [formatTitle(clause, title)];
  if (clause.venuePhrase !== '')
    texts.splice(clause.venue === venue ? 1 : 0, 0, formatTitle(clause, title, ` ${clause.venuePhrase}`));
  const rivals = candidates.slice(1, 1 + MAX_ALTERNATIVE_COUNT).filter(({ score }) => score > 0);
  const isAmbiguous =
    rivals.some(({ score }) => best.score - score < DECISIVE_MARGIN) ||
    title.length > MAX_CONFIDENT_TERM_COUNT ||
    NON_TITLE_STARTERS.has(title[0]?.text ?? '');
  return {
    text: texts.shift() ?? '',
    reason: isAmbiguous ? { code: 'title-ambiguous' } : null,
    spans: listSourceSpans(title),
    alternatives: rivals
      .map(({ statement }) => formatTitle(statement.clause, statement.clause.titleTerms.title))
      .concat(texts, listShortTitles(clause)),
    trace: best.features,
  };
}
