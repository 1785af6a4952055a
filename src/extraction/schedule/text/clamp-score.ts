/** Limits `score` to `[-limit, limit]`, so that one extreme value does not decide a mean. */
export function clampScore(score: number, limit: number): number {
  if (score > limit) return limit;
  return score < -limit ? -limit : score;
}
