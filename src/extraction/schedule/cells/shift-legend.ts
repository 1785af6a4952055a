import { getPhraseText } from '../../annotation/phrase';
import { confirmSpan, findSpan } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { groupRows } from '../../layout/grouping';
import { joinLines, sliceLine } from '../../layout/join-lines';
import type { Page, PageLine } from '../../layout/page';
import { LEGEND_LABELS } from '../../locales/en/schedule/heading-words';
import type { Schedule } from '../schedule-entry';
import { type Cell, createCell, hasDay, hasText, hasTime, listTimeSpans } from './cell';

/** The definition of each shift code, by `getCodeKey`: its name and hours. */
type ShiftLegend = Map<string, Cell>;

/** A code (up to three capitals and digits, or a word), then the sign that introduces its meaning. */
const CODE_DEFINITION = /(?:^|[\s,;|(:])([A-Z][A-Z\d/]{0,2}|[A-Z][a-z]{2,8}) ?(?:[=:]|[-–](?= ))/g;
const LONE_CODE = /^[A-Z][A-Z\d/]{0,2}$/;
const MERIDIEM = /^[AP]M$/;

function getCodeKey(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function isLegendLine({ tokens }: Cell): boolean {
  return LEGEND_LABELS.has(getTokenText(tokens, 0)) || tokens.some((token) => token.text === '=');
}

function createDefinition(line: PageLine): Cell {
  return createCell({
    ...line,
    spans: line.spans.map((span) => (span.kind === 'timeRange' ? confirmSpan(span) : span)),
  });
}

/** Reads definitions such as "E = Early 07:00-15:00" and "N: 7pm-7am", any number to a line, or one to a table row. */
function readShiftLegend(page: Page, cells: readonly Cell[]): ShiftLegend {
  const legend: ShiftLegend = new Map();
  for (const cell of cells) {
    const matches = [...cell.text.matchAll(CODE_DEFINITION)].filter(
      ([, code = '']) => !MERIDIEM.test(code) && !LEGEND_LABELS.has(code.toLowerCase()),
    );
    matches.forEach((match, index) => {
      const start = match.index + match[0].length;
      const end = matches[index + 1]?.index ?? cell.text.length;
      if (start >= end) return;
      legend.set(getCodeKey(match[1] ?? ''), createDefinition(sliceLine(page, cell, start, end)));
    });
  }
  for (const [code, ...definition] of groupRows(cells)) {
    if (code && definition.length > 0 && LONE_CODE.test(code.text))
      legend.set(code.text, createDefinition(joinLines(page, definition)));
  }
  return legend;
}

/**
 * Replaces each shift code among `cells` with its definition. A definition with only hours keeps the code as its name.
 */
function expandShiftCodes(cells: readonly Cell[], legend: ShiftLegend): Cell[] {
  return cells.flatMap((cell) => {
    const phrase = cell.phrases[0];
    const definition = phrase && legend.get(getCodeKey(getPhraseText(phrase)));
    if (!definition) return cell;
    return hasText(definition) ? definition : [cell, definition];
  });
}

/** Gives the entries of `schedule` that have a code in place of hours the name and hours that the page defines. */
export function applyShiftLegend(page: Page, schedule: Schedule): Schedule {
  if (schedule.entries.every(hasTime)) return schedule;
  const legendCells = schedule.sharedCells.filter((cell) => !cell.isProse && !hasDay(cell));
  if (!legendCells.some((cell) => findSpan(cell.spans, 'timeRange'))) return schedule;
  const legend = readShiftLegend(page, legendCells);
  if (legend.size === 0) return schedule;
  const entries = schedule.entries.map((entry) => {
    if (hasTime(entry)) return entry;
    const cells = expandShiftCodes(entry.cells, legend);
    return { ...entry, cells, timeSpans: listTimeSpans(cells) };
  });
  const isUsed = entries.filter(hasTime).length > schedule.entries.filter(hasTime).length;
  return isUsed
    ? {
        layout: 'roster',
        entries,
        sharedCells: schedule.sharedCells.filter((cell) => !isLegendLine(cell) && !hasTime(cell)),
      }
    : schedule;
}
