/** The lookaheads keep "21Street" and "3Thursday" from reading as ordinals. */
export const ORDINAL_FORM = /\d{1,3}(?:st(?!reet|art|ud|at[ei])|nd|rd|th(?!u|e\b|r))/y;

/** What a word can contain after its first letters: the rest of "a.m", or an apostrophe that starts no clitic ("don't"). */
export const WORD_ENDING_FORM =
  /(?<=(?:^|[^a-z\u00c0-\u1fff\u3040-\ud7ff])[ap])\. ?m(?![a-z])|'(?!(?:[sdm]|ll|ve|re)\b)[a-z]+/y;

/** A clitic is a token of its own, so "Friday's" contains "friday". */
export const CLITIC_FORM = /' ?(?:[sdm]|ll|ve|re)\b/y;

/** Spellings that tokens replace with a canonical text. */
export const CANONICAL_SPELLINGS: Record<string, string[]> = {
  am: ['a.m', 'a. m'],
  pm: ['p.m', 'p. m'],
  "'s": ["' s"],
  "'d": ["' d"],
  "'m": ["' m"],
  "'ll": ["' ll"],
  "'ve": ["' ve"],
  "'re": ["' re"],
  "o'clock": ['oclock'],
  "don't": ['dont'],
  until: ['till', 'til', 'untill'],
  through: ['thru'],
  next: ['nxt'],
  weekend: ['wknd', 'wkend'],
  calendar: ['calender', 'calander', 'calandar'],
};

export const MONTH_FORM =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?|september|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const WEEKDAY_FORM = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
/** The month and weekday names that are long enough to recognize when OCR splits them. */
export const LONG_NAME_FORM =
  'january|february|march|april|june|july|august|september|october|november|december|monday|tuesday|wednesday|thursday|friday|saturday|sunday';
