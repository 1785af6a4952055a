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
    if (cell.isProse || cell.fieldSpans.length === cell.daySpans.length + cell.timeSpans.length) continue;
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

function includesCell(segments: readonly (Segment | undefined)[], cell: Cell): boolean {
  return segments.some((segment) => segment?.fragments.some((fragment) => fragment.cell === cell));
}

/** Returns the segments of an entry other than `usedSegments`, then its paragraphs, prices, links and contacts. */
export function describeNotes(
  { entry: { cells }, segments }: ScoredEntry,
  usedSegments: readonly (Segment | undefined)[],
): TextValue | null {
  const trace = ['entryText'];
  let notes: TextValue | null = null;
  for (const segment of segments) {
    const { cell, opening, fragments } = segment;
    if (!cell.isProse && opening.wordCount > 0 && cell.role !== 'person' && !usedSegments.includes(segment))
      notes = appendValue(notes, readFragments(fragments, trace), '\n');
  }
  let separator = '\n';
  for (const cell of cells) {
    if (!cell.isProse || includesCell(usedSegments, cell)) continue;
    notes = appendValue(notes, { text: cell.text, spans: [getLineSpan(cell)], trace }, separator);
    separator = ' ';
  }
  return appendSpans(notes, cells, 'detail');
}
