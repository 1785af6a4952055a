export type Weights<Name extends string> = Readonly<Record<Name, number>>;

/** The value of each feature of a weight table. `true` counts as 1. */
export type Features<Name extends string> = Record<Name, number | boolean>;

export interface Scored {
  score: number;
  features: Features<string>;
}

export function sumWeights<Name extends string>(weights: Weights<Name>, features: Features<Name>): number {
  let score = 0;
  for (const name in features) {
    const value = features[name];
    if (value) score += weights[name] * +value;
  }
  return score;
}

/** Sorts `candidates` in place, best first. */
export function rankCandidates<Candidate extends { score: number }>(candidates: Candidate[]): Candidate[] {
  return candidates.length > 1 ? candidates.sort((first, second) => second.score - first.score) : candidates;
}

/** Returns the names of the features that apply, for a field's trace. */
export function listFeatureNames({ features }: Scored): string[] {
  return Object.keys(features).filter((name) => features[name]);
}
