import { MONTH_FORM, WEEKDAY_FORM } from './token-forms';
import { isDigitAt } from '../../../grammar/token-bounds';

const LEADING_WORD = new RegExp(
  `^(?:${WEEKDAY_FORM}(?:s(?!ep|at|un))?|(?:mon|tues?|wed|thu|thurs|fri|sat|sun|of|on)(?=${MONTH_FORM}$))`,
);
const LEADING_WORD_AFTER_DIGIT = new RegExp(
  `^(?:[ap]m|noon|${MONTH_FORM}(?=at$|from$|to$)|(?:to|till?|until)(?=late$|noon$|midnight$))`,
);
const TRAILING_WORD = new RegExp(`${WEEKDAY_FORM}s?(?:${MONTH_FORM}|at|from|the)?$`);
const TRAILING_WORD_AFTER_DIGIT = /(?:street|st|avenue|ave|road|rd|blvd|lane|drive)$/;
const TRAILING_WORD_BEFORE_DIGIT =
  /(?:january|february|march|april|june|july|august|september|october|november|december|from|until)$/;
/** Case separates "11 AMYoga" from "11 Amber Road". */
const LEADING_MERIDIEM = /^(?:[AP]M[A-Z][a-z]|[ap]m[A-Z])/;
const MAX_JOINED_LENGTH = 60;
const CASE_CHANGE = /[a-z][A-Z]/;

function findSplitIndex(
  word: string,
  line: string,
  start: number,
  followsDigit: boolean,
  precedesDigit: boolean,
): number {
  const leadingWord = LEADING_WORD.exec(word) ?? (followsDigit ? LEADING_WORD_AFTER_DIGIT.exec(word) : null);
  if (leadingWord) return leadingWord[0].length;
  let index = word.includes('day') ? word.search(TRAILING_WORD) : -1;
  if (index <= 0 && followsDigit) index = line.slice(start, start + word.length).search(CASE_CHANGE) + 1;
  if (index <= 0 && followsDigit) index = word.search(TRAILING_WORD_AFTER_DIGIT);
  if (index <= 0 && precedesDigit) index = word.search(TRAILING_WORD_BEFORE_DIGIT);
  return index > 0 ? index : word.length;
}

/**
 * OCR drops spaces: "SATURDAYMARCH13", "6PMTO9PM", "12MainSt". Returns the length of the first word in the unlisted
 * `word`, which starts at offset `start` of the unmodified `line`.
 */
export function findFirstWordLength(word: string, line: string, start: number): number {
  if (word.length < 4 || word.length > MAX_JOINED_LENGTH) return word.length;
  const end = start + word.length;
  if (word[1] === 'm' && isDigitAt(line, start - 2) && LEADING_MERIDIEM.test(line.slice(start, end))) return 2;
  const followsDigit = start > 0 && isDigitAt(line, start - 1);
  const precedesDigit = end < line.length && (isDigitAt(line, end) || isDigitAt(line, end + 1));
  if (!(followsDigit || precedesDigit || (word.length > 7 && word.includes('day')))) return word.length;
  return findSplitIndex(word, line, start, followsDigit, precedesDigit);
}

const DAY_BEFORE_YEAR = /^[0-3]?\d(?=20\d\d(?!\d))/;
const NUMBER_BEFORE_HOUR = /^(?:20\d\d|[0-3]?\d)(?=[/.]?(?:1[0-2]|[1-9])(?::| ?[ap]\.?m)|\.[1-9]-\d\d? ?[ap]\.?m)/i;
const MAX_LOOKAHEAD_LENGTH = 8;

/** Returns the length of the first number in the `digits` after a month: "MARCH202027", "March 207PM", "May 5/7PM". */
export function findFirstNumberLength(digits: string, line: string, start: number): number {
  const text = line.slice(start, start + digits.length + MAX_LOOKAHEAD_LENGTH);
  return (DAY_BEFORE_YEAR.exec(text) ?? NUMBER_BEFORE_HOUR.exec(text))?.[0].length ?? digits.length;
}
