import { RESTORED_TIME_RULE_ID } from './restore-times';
import type { Span } from '../../grammar/span';
import { getTokenValue, type Token } from '../../grammar/token';
import { PERIOD_WORDS } from '../../locales/en/schedule/grid-words';
import { type Cell, replaceCells } from '../cells/cell';
import { TOKEN_FORMS } from '../cells/token-forms';
import { countMatches } from '../collections';
import { convertToClock } from '../timing/time-order';

const MIN_AXIS_LENGTH = 3;
/** "Period 1:". */
const MAX_LABEL_TOKEN_COUNT = 3;
/** An axis that starts lower counts periods or weeks. */
const MIN_FIRST_HOUR = 6;
const HOURS_PER_DAY = 24;

/** Returns the number of a label such as "3", "P3" or "3rd period", or `NaN` if `tokens` are anything else. */
function parseAxisNumber(tokens: readonly Token[]): number {
  const [number, other] = tokens.filter(({ kind, text }) => kind !== 'symbol' && !PERIOD_WORDS.has(text));
  return number && !other ? (getTokenValue(number, 'day') ?? NaN) : NaN;
}

function isAxisNumber({ tokenForms, tokens, fieldSpans }: Cell): boolean {
  const isShortNumber = fieldSpans.length === 0 && (tokenForms & TOKEN_FORMS.number) !== 0;
  return isShortNumber && tokens.length <= MAX_LABEL_TOKEN_COUNT && parseAxisNumber(tokens) > 0;
}

/** Returns the time that follows each period number in `rows`, and maps the cells that state it to `null`. */
function readPeriodLegend(rows: readonly Cell[][], replacements: Map<Cell, Cell | null>): Map<number, Span> {
  const legend = new Map<number, Span>();
  for (const row of rows) {
    row.forEach((cell, cellIndex) => {
      let startIndex = 0;
      for (const span of cell.timeSpans) {
        const label = span.startIndex === 0 && cellIndex > 0 ? (row[cellIndex - 1] as Cell) : cell;
        const number = parseAxisNumber(label === cell ? cell.tokens.slice(startIndex, span.startIndex) : label.tokens);
        startIndex = span.endIndex;
        if (Number.isNaN(number)) continue;
        legend.set(number, span);
        replacements.set(cell, null).set(label, null);
      }
    });
  }
  return legend;
}

function createHourSpan({ lineIndex, text }: Cell, hour: number): Span {
  const position = { lineIndex, start: 0, end: text.length, startIndex: 0, endIndex: 1 };
  return {
    kind: 'time',
    value: convertToClock(60 * hour),
    ...position,
    isLatent: false,
    ruleId: RESTORED_TIME_RULE_ID,
  };
}

/** Returns the first run of `cells` whose numbers ascend, on a 12-hour clock too. OCR can miss one in between. */
function findAscendingRun(cells: readonly Cell[]): Cell[] {
  let run: Cell[] = [];
  let previousNumber = NaN;
  for (const cell of cells) {
    const number = parseAxisNumber(cell.tokens);
    const step = (number - previousNumber + HOURS_PER_DAY) % 12;
    if (step === 1 || step === 2) run.push(cell);
    else if (run.length >= MIN_AXIS_LENGTH) break;
    else run = [cell];
    previousNumber = number;
  }
  return run;
}

/** Returns the numbers that fill a row, or else those that start the rows. */
function listAxisNumbers(rows: readonly Cell[][]): Cell[] {
  const firstCells: Cell[] = [];
  for (const row of rows) {
    const isAxisRow = row.length >= MIN_AXIS_LENGTH && isAxisNumber(row[1] as Cell);
    if (isAxisRow && countMatches(row, isAxisNumber) >= MIN_AXIS_LENGTH) return row.filter(isAxisNumber);
    if (row[0] && isAxisNumber(row[0])) firstCells.push(row[0]);
  }
  return firstCells;
}

/**
 * Gives times to a row or column of ascending numbers: those that a legend of periods states, or else the hours that
 * the numbers count. Returns `rows` itself if it has no such axis.
 */
export function completeNumberAxis(rows: Cell[][]): Cell[][] {
  const labels = findAscendingRun(listAxisNumbers(rows));
  if (labels.length < MIN_AXIS_LENGTH) return rows;
  const replacements = new Map<Cell, Cell | null>();
  const legend = readPeriodLegend(rows, replacements);
  const firstNumber = parseAxisNumber(labels[0]?.tokens ?? []);
  const hasHours = firstNumber >= MIN_FIRST_HOUR && labels.every(({ text }) => Number(text) < HOURS_PER_DAY);
  if (labels.some((label) => replacements.has(label)) || (legend.size < MIN_AXIS_LENGTH && !hasHours)) return rows;
  let hour = firstNumber;
  for (const label of labels) {
    const number = parseAxisNumber(label.tokens);
    hour += (number - hour + HOURS_PER_DAY) % 12;
    const span = hasHours ? createHourSpan(label, hour) : legend.get(number);
    if (span) replacements.set(label, { ...label, fieldSpans: [span], timeSpans: [span], phrases: [] });
  }
  return rows.map((row) => replaceCells(row, replacements));
}
