const REPAIR_HINT = /\d[oil]|[oil][\d:]|[:.][oil]|[01][b-z]|1 [01]|0 0/;

function restoreDigits(text: string): string {
  return /\d/.test(text) ? text.replace(/o/g, '0').replace(/[il]/g, '1') : text;
}

function removeSpaces(text: string): string {
  return text.startsWith(':')
    ? text.replace(/ /g, '').padEnd(text.length)
    : text.replace(/ /g, '').padStart(text.length);
}

function restoreLetters(text: string): string {
  return text.replace(/0/g, 'o').replace(/1/g, 'l');
}

/** Contexts that settle whether a glyph is `O` or `0`, and `l`, `I` or `1`. */
const REPAIRS: [context: RegExp, repair: (text: string) => string][] = [
  // "1O:3O"
  [/\b[\dil]?[\doil]:[0-5oil][\doil](?=[ap]\.?m|\b)/g, restoreDigits],
  // "l0am", "7.OOpm", "1Oth", "2lst"
  [/\b[\dil][\doil]?(?:\.[0-5o][\do])?(?= ?[ap]\.?m\b|(?:st|th)\b)/g, restoreDigits],
  // "1 0pm", "1 1:30 am", "9:0 0"
  [/\b1 (?:0(?= ?[ap]m|:\d\d)|1(?=(?::\d\d)? ?am ?-))|: ?[03] 0\b/g, removeSpaces],
  // "SEl5 4ST", "SWIA 2AA"
  [/\b(?:[ns][ew]|[ew]c)[il](?=[\da-z]? \d[a-z]{2}\b)/g, (text) => `${text.slice(0, 2)}1`],
  // "R0AD", "CANY0N"
  [/\br0ad\b|[a-z]{3}0[b-z]+\b/g, restoreLetters],
  // "2O27"
  [/\b2[o0][\dil][\doil]\b/g, restoreDigits],
  // "3O", "l5"
  [/\b(?:[123]o|l\d(?= (?:jan|feb|ma[ry]|apr|ju[nl]|aug|sep|oct|nov|dec)|, ?20\d\d))\b(?!'| ?clock)/g, restoreDigits],
  [/\b(?:0ct(?:[o0]ber)?|oct0ber|n0v(?:ember)?|m0n(?:day)?|n[o0]{2}n|ju1y)\b/g, restoreLetters],
];

/** Repairs confusable glyphs in the dates and times of the lowercase `line`. Every character keeps its offset. */
export function repairOcrErrors(line: string): string {
  if (!REPAIR_HINT.test(line)) return line;
  return REPAIRS.reduce((text, [context, repair]) => text.replace(context, repair), line);
}
