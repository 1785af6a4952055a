import { LONG_NAME_FORM, MONTH_FORM } from './token-forms';
import { restoreDigits, restoreLetters } from '../../../grammar/confusable-glyphs';

/** Fills the positions that a repair frees. `normalizeCharacters` never leaves this character in a line. */
export const REPAIR_PADDING = '~';

type Repair = [context: RegExp, repairText: (text: string) => string];

interface RepairGroup {
  /** A cheap necessary condition for the contexts of `repairs`. */
  hint: RegExp;
  repairs: Repair[];
}

const DIGIT = /\d/;
const COMMA_TIME_FORM = '(?:[01]?\\d|2[0-3]),(?:00|15|30|45)';

function restoreMixedDigits(text: string): string {
  return DIGIT.test(text) ? restoreDigits(text) : text;
}

function restorePeriod(text: string): string {
  return text.replace(',', '.');
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '').padEnd(text.length, REPAIR_PADDING);
}

/** Returns the contexts that settle a misread glyph or a spurious space. */
function createRepairGroups(): RepairGroup[] {
  // The lookbehind rejects an unbroken name, and the lookahead spares most words the alternatives.
  const spacedName = `\\b(?=[adfjmnostw] ?[acehopru] ?[bcdeginprtuvl])(?:${LONG_NAME_FORM.replace(/\B\B/g, ' ?')})\\b(?<!${LONG_NAME_FORM})`;
  return [
    // "MAR CH", "F R I D A Y"
    { hint: new RegExp(spacedName), repairs: [[new RegExp(spacedName, 'g'), removeSpaces]] },
    {
      hint: /\b[0-3] \d(?![\d/.])/,
      repairs: [
        // "2 0 2 7", "1 0pm", "9:0 0"
        [/\b2 0 \d \d\b|\b1 (?:0(?= ?[ap]m|:\d\d)|1(?=(?::\d\d)? ?am ?-))|: ?[03] 0\b/g, removeSpaces],
        // "1 4TH JUNE", "JUNE 1 4"
        [
          new RegExp(
            `(?<=^|day,? )[123] \\d(?=(?:st|nd|rd|th)? ${MONTH_FORM})|(?<=${MONTH_FORM}~{0,8} )[123] \\d(?=$|,| 20\\d\\d|st|nd|rd|th)`,
            'g',
          ),
          removeSpaces,
        ],
      ],
    },
    {
      hint: /\d[oil]|[oil]:?\d|:[oil]|\b(?:[ilsbt][ilo]?(?:[ap]m|st|th)\b|t:?\d|[23]?15t\b)/,
      repairs: [
        // "TPM", "T:30PM"
        [/(?<![\w'])t(?=pm\b|:\d\d ?[ap]m\b)/g, () => '7'],
        // "7:30om"
        [/(?<=:\d\d|\b[1-9])om\b/g, () => 'pm'],
        // "T4th March", also with a superscript suffix read as symbols
        [new RegExp(`\\bt(?=\\d(?:th|[*"'™]{1,2}) ${MONTH_FORM}\\b)`, 'g'), () => '1'],
        // "215t May"
        [new RegExp(`(?<=\\b[23]?1)5(?=t ${MONTH_FORM}\\b)`, 'g'), () => 's'],
        // "1O:3O", "2O27", "2O-03-2027"
        [
          /\b[\dil]?[\doil]:[0-5oil][\doil](?=[ap]\.?m|\b)|\b2[o0][\dil][\doil]\b|\b[123]o\b(?!'| clock)/g,
          restoreMixedDigits,
        ],
        // "l0am", "7.OOpm", "2lst"
        [/\b[\dil][\doil]?(?:\.[0-5o][\do])?(?= ?[ap]\.?m\b|(?:st|th)\b)/g, restoreMixedDigits],
        // "IOam", "llth", "Spm", "Ist June", but not the name "Liam"
        [
          new RegExp(
            `\\b(?!liam)(?:[il][ilo](?=[ap]m\\b|th\\b)|(?<!\\d )[sb](?=pm\\b|th\\b)|(?:[il](?=st)|l\\d)(?=(?:st)? ${MONTH_FORM}\\b))`,
            'g',
          ),
          restoreDigits,
        ],
        // "MAY 3I", "MARCH2O", "JUNE I4TH", "May Ist"
        [
          new RegExp(`(?<=${MONTH_FORM}\\.? ?)(?:[123][oil]|\\b[il](?:\\d|(?=st)))(?=(?:st|nd|rd|th|[hst])?\\b)`, 'g'),
          restoreDigits,
        ],
      ],
    },
    {
      hint: /\d[sg](?:[ap]m|th|\b)|[:.](?:[il]s|so)|\bs[:.][\dilo]|\b(?:[il]s|g)th\b|[il][ilo] [ap]m/,
      repairs: [
        // Old-style figures: "4:Is pm", "10.4sam", "s.30am"
        [/(?<![\w'])(?:s|\d\d?)[:.][0-5ilos][05os](?= ?[ap]\.?m\b)|(?<=\b\d\d?[:.])[0-5il]s(?= ?-|$)/g, restoreDigits],
        // "9:30 - II am"
        [/(?<=^|\d ?- ?)[il][ilo](?= [ap]m\b)/g, restoreDigits],
        // "2s April", "July 1g", "SEPT ISTH"
        [
          new RegExp(
            `\\b(?:2s|[12]g)(?= ${MONTH_FORM}\\b)|(?<=${MONTH_FORM}\\.? )(?:2s|[12]g)\\b|\\b[12il]?[sg](?=th\\b)`,
            'g',
          ),
          restoreDigits,
        ],
      ],
    },
    {
      hint: /\d,[0134][05]/,
      repairs: [
        // "7,30pm" and the start of "7,00-9,00"
        [
          new RegExp(
            `(?<![$£€] ?|\\d[,.]|${MONTH_FORM}\\.? )\\b${COMMA_TIME_FORM}(?= ?(?:[ap]\\.?m|h)\\b| ?- ?\\d\\d?(?:[,.:]\\d\\d(?!\\d| ?€)| ?[ap]\\.?m\\b))`,
            'g',
          ),
          restorePeriod,
        ],
        // The end of that range.
        [new RegExp(`(?<=\\d[.:]\\d\\d ?- ?)${COMMA_TIME_FORM}(?!\\d)`, 'g'), restorePeriod],
      ],
    },
    {
      hint: /[a-z][01]|0ct/,
      repairs: [
        [
          /\b(?:0ct(?:[o0]ber)?|n0v(?:ember)?|m0n(?:day)?|n[o0]{2}n|r[o0]{2}m|d[o0]{2}rs|r0ad|ju1y|t0)\b|[a-z]{3}0[b-z]+\b/g,
          restoreLetters,
        ],
      ],
    },
    {
      hint: /\d ?[ap](?:rn|n|im)\b|[ewc][il]\w? \d[a-z]{2}$/,
      repairs: [
        // "7 prn", "9:00 PN"
        [/(?<=\d ?)(?:[ap]rn|pn|pim)\b/g, (text) => `${text.charAt(0)}m`.padEnd(text.length, REPAIR_PADDING)],
        // The postcodes "SEl5 4ST" and "SWIA 2AA".
        [/(?<=\b(?:[ns][ew]|[ew]c))[il](?=[\da-z]? \d[a-z]{2}$)/g, restoreDigits],
      ],
    },
  ];
}

let repairGroups: RepairGroup[] | undefined;

/** Repairs OCR errors in the dates, times and addresses of the normalized `line`, without changing its length. */
export function repairOcrErrors(line: string): string {
  let text = line;
  for (const { hint, repairs } of (repairGroups ??= createRepairGroups())) {
    if (!hint.test(text)) continue;
    for (const [context, repairText] of repairs) text = text.replace(context, repairText);
  }
  return text;
}
