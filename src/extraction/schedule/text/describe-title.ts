import type { RankedEntry, TitleCandidate } from './assign-roles';
import { addBoundaryRivals, addRival, applyRivals, type Rival } from './rivals';
import { describeFragments } from './segments';
import type { TextValue } from '../../assemble-event';

/** The scores of the rivals that no weight table scores. */
const RIVAL_SCORES = {
  /** Added to the score of the second title: "Ana Ruiz: Why Ice Is Slippery". */
  bothTitles: -2,
  headingWithTitle: -5,
  /** Per rank among the heading's own alternatives. */
  headingAlternative: -2,
};

const MAX_ALTERNATIVE_MARGIN = 8;

/** A text that scores lower is neither the title of its entry nor an alternative, if the page has a heading. */
export const MIN_OWN_TITLE_SCORE = -3;

/** Returns an entry's own title. `headingScore` is the log-odds that `heading` titles all entries. */
export function describeOwnTitle(
  { segment, score }: TitleCandidate,
  { segments, titles }: RankedEntry,
  heading: TextValue | null,
  headingScore: number,
): TextValue {
  const title = describeFragments(segment.fragments, segment.features);
  const rivals: Rival[] = [];
  for (const other of titles) {
    if (other.segment === segment || other.score < Math.max(MIN_OWN_TITLE_SCORE, score - MAX_ALTERNATIVE_MARGIN))
      continue;
    const { text } = describeFragments(other.segment.fragments, []);
    addRival(rivals, text, other.score - score);
    if (other.score <= 0) continue;
    const parts = segments.indexOf(other.segment) < segments.indexOf(segment) ? [text, title.text] : [title.text, text];
    addRival(rivals, parts.join(': '), other.score - score + RIVAL_SCORES.bothTitles);
  }
  addBoundaryRivals(rivals, segment, segments);
  if (heading) {
    addRival(rivals, heading.text, Math.max(headingScore, -score));
    addRival(rivals, `${heading.text}: ${title.text}`, RIVAL_SCORES.headingWithTitle);
  }
  return applyRivals(title, rivals, 'title-ambiguous');
}

/** Returns `heading` as the title of an entry, whose own `title` it leads by `margin`. */
export function describeSharedTitle(heading: TextValue, title: TitleCandidate, margin: number): TextValue {
  const { text } = describeFragments(title.segment.fragments, []);
  const rivals: Rival[] = [];
  heading.alternatives?.forEach((alternative, index) => {
    addRival(rivals, alternative, RIVAL_SCORES.headingAlternative * (index + 1));
  });
  addRival(rivals, text, -margin);
  if (!title.segment.cell.isProse) addRival(rivals, `${heading.text}: ${text}`, RIVAL_SCORES.headingWithTitle);
  return applyRivals(heading, rivals, 'title-ambiguous');
}
