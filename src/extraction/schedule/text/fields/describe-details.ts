import { describeFragments, readFragments } from './read-fragments';
import { formatName } from '../../../annotation/format-name';
import { getLineSpan } from '../../../annotation/line-text';
import type { TextValue } from '../../../assemble-event';
import { SPAN_GROUPS, type SpanGroup } from '../../../grammar/categories';
import { getSourceSpan } from '../../../grammar/span';
import { appendValue } from '../../../join-values';
import type { Cell } from '../../cells/cell';
import type { ScoredEntry } from '../roles/score-roles';
import type { Segment } from '../segments/segment';

/** Appends the texts of the spans of `group` in `cells` to `prefix`. */
function appendSpans(prefix: TextValue | null, cells: readonly Cell[], group: SpanGroup): TextValue | null {
  let joined = prefix;
  for (const cell of cells) {
    if (cell.isProse) continue;
    for (const span of cell.fieldSpans) {
      if (SPAN_GROUPS[span.kind] !== group) continue;
      const value = { text: cell.text.slice(span.start, span.end), spans: [getSourceSpan(span)], trace: [span.ruleId] };
      joined = appendValue(joined, value, group === 'place' ? ', ' : '\n');
    }
  }
  return joined;
}

export function describeAddress(cells: readonly Cell[], locality: Segment | undefined): TextValue | null {
  const address = appendSpans(null, cells, 'place');
  if (address) address.text = formatName(address.text);
  return locality ? appendValue(address, describeFragments(locality.fragments, locality.features), ', ') : address;
}

function isUsedCell(cell: Cell, segments: readonly Segment[]): boolean {
  return segments.some(({ isUsed, fragments }) => isUsed && fragments.some((fragment) => fragment.cell === cell));
}

/** Returns the unused segments of an entry, then its paragraphs, prices, links and contacts. */
export function describeNotes({ entry: { cells }, segments, fieldCells }: ScoredEntry): TextValue | null {
  const trace = ['entryText'];
  let notes: TextValue | null = null;
  for (const { cell, opening, fragments, isUsed } of segments) {
    if (!isUsed && !cell.isProse && opening.wordCount > 0 && cell.role !== 'person')
      notes = appendValue(notes, readFragments(fragments, trace), '\n');
  }
  let separator = '\n';
  for (const cell of cells) {
    if (!cell.isProse || isUsedCell(cell, segments)) continue;
    notes = appendValue(notes, { text: cell.text, spans: [getLineSpan(cell)], trace }, separator);
    separator = ' ';
  }
  return appendSpans(notes, fieldCells, 'detail');
}
