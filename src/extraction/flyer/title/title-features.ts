/** Any segment of a heading gives it these features. */
const CONTENT_WEIGHTS = {
  eventNoun: 1.6,
  edition: 1.3,
  organization: -1.9,
  venue: -1.4,
  /** An honorific or a job title. */
  person: -1.8,
  /** A segment with promotional words or a label, and one that consists of nothing else. */
  boilerplate: -1.9,
  callToAction: -2.5,
  sentence: -1,
  lowercaseWord: -1.2,
  fullStop: -1.3,
  question: -1.9,
  list: -1.6,
  calendarWord: -0.5,
  /** Stray letters, or a number other than a year or an ordinal. */
  noise: -0.5,
  /** "Join us for", "X presents", "Topic:". */
  introduction: -2,
  credit: -1.9,
  sharesLineWithField: -1.5,
  rotated: -1,
};

/** Features of a heading's first segment. */
const START_WEIGHTS = {
  labelled: 4.1,
  introduced: 1.5,
  credited: -1.9,
  lowercaseStart: -0.7,
  openStart: -2.5,
};

/** Features of a heading's last segment. */
const END_WEIGHTS = {
  finalEventNoun: 0.3,
  openEnd: -2.9,
  exclamation: -1,
  /** "Presents" follows. */
  presenter: -3,
  /** A job title or an affiliation follows, as it does a speaker's name. */
  aboveAffiliation: -0.6,
  aboveAddress: -1.1,
  aboveDate: 0.6,
};

const FEATURE_WEIGHTS = { ...CONTENT_WEIGHTS, ...START_WEIGHTS, ...END_WEIGHTS };

type FeatureName = keyof typeof FEATURE_WEIGHTS;

/** A union of `FEATURES` flags, of which there can be at most 32. */
export type FeatureMask = number;

const FEATURE_NAMES = Object.keys(FEATURE_WEIGHTS) as FeatureName[];
const WEIGHTS_BY_BIT_INDEX = Object.values(FEATURE_WEIGHTS);

/** One bit flag per feature. */
export const FEATURES = Object.fromEntries(FEATURE_NAMES.map((name, index) => [name, 1 << index])) as Record<
  FeatureName,
  FeatureMask
>;

function createMask(weights: object): FeatureMask {
  return FEATURE_NAMES.reduce((mask, name) => (name in weights ? mask | FEATURES[name] : mask), 0);
}

export const CONTENT_FEATURES = createMask(CONTENT_WEIGHTS);
export const START_FEATURES = createMask(START_WEIGHTS);
export const END_FEATURES = createMask(END_WEIGHTS);

export function scoreFeatures(features: FeatureMask): number {
  let score = 0;
  for (let remaining = features; remaining !== 0;) {
    const bitIndex = 31 - Math.clz32(remaining);
    score += WEIGHTS_BY_BIT_INDEX[bitIndex] as number;
    remaining ^= 1 << bitIndex;
  }
  return score;
}

/** Returns the trace of a heading that has `features`. */
export function listFeatureNames(features: FeatureMask): string[] {
  const names = ['prominence'];
  for (let remaining = features; remaining !== 0; remaining &= remaining - 1)
    names.push(FEATURE_NAMES[31 - Math.clz32(remaining & -remaining)] as string);
  return names;
}
