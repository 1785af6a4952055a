/** The lookaheads keep "21Street" and "3Thursday" from reading as ordinals. */
export const ORDINAL_FORM = /\d{1,3}(?:st(?!reet|art|ud|at[ei])|nd|rd|th(?!u|e\b|r))/;

export const WORD_FORMS = [
  // "a.m", "p. m"
  /[ap]\. ?m(?![a-z])/,
  // A word, with any inner apostrophe that does not start a clitic: "o'clock", "don't".
  /[a-z\u00c0-\u1fff\u3040-\ud7ff]+(?:'(?!(?:[sdm]|ll|ve|re)\b)[a-z]+)?/,
  // A clitic is a token of its own, so "Friday's" contains "friday".
  /' ?(?:[sdm]|ll|ve|re)\b/,
];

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
  calendar: ['calender', 'calander', 'calandar'],
};

export const MONTH_FORM =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sept?|september|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const WEEKDAY_FORM = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
