export interface Score<Name extends string> {
  weights: Readonly<Record<Name, number>>;
  score: number;
  /** The features that were added, which become the trace of a field. */
  features: Name[];
}

/** Bounds every ranking, which keeps it linear in the number of lines. */
const MAX_RANKED_COUNT = 12;

/** Adds `amount` times the weight of the feature `name` to `candidate`. */
export function addFeature<Name extends string>(candidate: Score<Name>, name: NoInfer<Name>, amount = 1): void {
  const { weights, features } = candidate;
  candidate.score += weights[name] * amount;
  // Hermes appends by index faster than it calls `push`.
  features[features.length] = name;
}

export function hasFeature<Name extends string>(candidate: Score<Name> | undefined, name: NoInfer<Name>): boolean {
  return candidate !== undefined && candidate.features.includes(name);
}

/** Inserts `candidate` into `ranking`, which is sorted best first. Of equal scores, the earlier one ranks higher. */
export function insertRanked<Candidate extends { score: number }>(ranking: Candidate[], candidate: Candidate): void {
  const { score } = candidate;
  let index = ranking.length;
  for (; index > 0; index--) {
    const previous = ranking[index - 1] as Candidate;
    if (previous.score >= score) break;
    ranking[index] = previous;
  }
  ranking[index] = candidate;
  if (ranking.length > MAX_RANKED_COUNT) ranking.pop();
}

/** Limits `score` to `[-limit, limit]`, so that one extreme value does not decide a mean. */
export function clampScore(score: number, limit: number): number {
  if (score > limit) return limit;
  return score < -limit ? -limit : score;
}
