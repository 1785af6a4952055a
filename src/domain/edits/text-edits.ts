import type { EventContent } from '../event-draft';
import { convertCapitalsToTitleCase } from '../title-case';

export const TEXT_PROPERTIES = ['title', 'locationName', 'address', 'notes'] as const;

export type TextProperty = (typeof TEXT_PROPERTIES)[number];

/** A word that only separates or introduces the fields of a printed line. */
const DELIMITER_WORD = /^[-–—·•|/@*:,]+$/;

/** Only notes can hold a line break. An empty location name or address is stored as `null`. */
export function createTextChanges(property: TextProperty, text: string): Partial<EventContent> {
  if (property === 'notes') return { notes: text };
  const singleLine = text.replace(/[\r\n]+/g, ' ');
  return property === 'title' ? { title: singleLine } : { [property]: singleLine || null };
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

function trimDelimiters(text: string): string {
  const words = splitWords(text);
  const contentFlags = words.map((word) => !DELIMITER_WORD.test(word));
  return words
    .slice(contentFlags.indexOf(true), contentFlags.lastIndexOf(true) + 1)
    .join(' ')
    .replace(/[,;]$/, '');
}

/** Joins the lines that the user picked from a photo into a value of `property`. */
export function joinPickedLines(property: TextProperty, lines: string[]): string {
  if (property === 'address' || property === 'notes') {
    return lines
      .map(trimDelimiters)
      .filter(Boolean)
      .join(property === 'address' ? ', ' : '\n');
  }
  const text = lines.join(' ');
  // The case of a minor word depends on its position in the whole text, so lines are converted singly only if mixed.
  const parts = text === text.toUpperCase() ? [text] : lines;
  return trimDelimiters(parts.map(convertCapitalsToTitleCase).join(' '));
}

/** Picked text is appended to the notes and replaces any other property. */
export function mergePickedText(property: TextProperty, currentText: string, pickedText: string): string {
  return property === 'notes' ? [currentText.trimEnd(), pickedText].filter(Boolean).join('\n') : pickedText;
}
