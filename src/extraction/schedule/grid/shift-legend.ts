import { confirmSpan } from '../../grammar/span';
import { getTokenText } from '../../grammar/token';
import { sliceLine } from '../../layout/join-lines';
import type { Page } from '../../layout/page';
import { LEGEND_LABELS } from '../../locales/en/schedule/schedule-words';
import { type Cell, createCell } from '../cells/cell';

/** The definition of each shift code, by `getCodeKey`: its name and hours. */
export type ShiftLegend = Map<string, Cell>;

/** A code of up to three capitals or digits, then the sign that introduces its meaning. */
const CODE_DEFINITION = /(?:^|[\s,;|(:])([A-Z][A-Z\d/]{0,2}) ?(?:=|: ?|[-–] )\s?/g;
const MERIDIEM = /^[AP]M$/;

export function getCodeKey(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export function isLegendLine({ tokens }: Cell): boolean {
  return LEGEND_LABELS.has(getTokenText(tokens, 0)) || tokens.some((token) => token.text === '=');
}

/** Reads definitions such as "E = Early 07:00-15:00" and "N: 7pm-7am", any number to a line. */
export function readShiftLegend(page: Page, cells: readonly Cell[]): ShiftLegend {
  const legend: ShiftLegend = new Map();
  for (const cell of cells) {
    const matches = [...cell.text.matchAll(CODE_DEFINITION)].filter(([, code = '']) => !MERIDIEM.test(code));
    matches.forEach((match, index) => {
      const start = match.index + match[0].length;
      const end = matches[index + 1]?.index ?? cell.text.length;
      if (start >= end) return;
      const line = sliceLine(page, cell, start, end);
      const spans = line.spans.map((span) => (span.kind === 'timeRange' ? confirmSpan(span) : span));
      legend.set(getCodeKey(match[1] ?? ''), createCell({ ...line, spans }));
    });
  }
  return legend;
}
