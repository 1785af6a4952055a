import { addBoundaryCandidates, addCandidate, applyAlternatives, type Candidate } from './alternatives';
import { describeFragments } from './read-fragments';
import type { TextValue } from '../../../assemble-event';
import type { RankedEntry, TitleCandidate } from '../roles/assign-roles';

/** The scores of the candidates that no weight table scores. */
const CANDIDATE_SCORES = {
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
  const candidates: Candidate[] = [];
  for (const other of titles) {
    if (other.segment === segment || other.score < Math.max(MIN_OWN_TITLE_SCORE, score - MAX_ALTERNATIVE_MARGIN))
      continue;
    const { text } = describeFragments(other.segment.fragments, []);
    addCandidate(candidates, text, other.score - score);
    if (other.score <= 0) continue;
    const parts = segments.indexOf(other.segment) < segments.indexOf(segment) ? [text, title.text] : [title.text, text];
    addCandidate(candidates, parts.join(': '), other.score - score + CANDIDATE_SCORES.bothTitles);
  }
  addBoundaryCandidates(candidates, segment, segments);
  if (heading) {
    addCandidate(candidates, heading.text, Math.max(headingScore, -score));
    addCandidate(candidates, `${heading.text}: ${title.text}`, CANDIDATE_SCORES.headingWithTitle);
  }
  return applyAlternatives(title, candidates, 'title-ambiguous');
}

/** Returns `heading` as the title of an entry, whose own `title` it leads by `margin`. */
export function describeSharedTitle(heading: TextValue, title: TitleCandidate, margin: number): TextValue {
  const { text } = describeFragments(title.segment.fragments, []);
  const candidates: Candidate[] = [];
  heading.alternatives?.forEach((alternative, index) => {
    addCandidate(candidates, alternative, CANDIDATE_SCORES.headingAlternative * (index + 1));
  });
  addCandidate(candidates, text, -margin);
  if (!title.segment.cell.isProse)
    addCandidate(candidates, `${heading.text}: ${text}`, CANDIDATE_SCORES.headingWithTitle);
  return applyAlternatives(heading, candidates, 'title-ambiguous');
}
