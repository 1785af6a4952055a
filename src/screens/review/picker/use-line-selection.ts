import { useState } from 'react';

import { splitWords } from '../../../domain/edits/text-edits';
import type { TextLine } from '../../../domain/source-document';
import { toggleItem } from '../arrays';

export interface PickedWord {
  key: string;
  text: string;
  isIncluded: boolean;
}

export interface LineSelectionProps {
  lines: TextLine[];
  /** In the order of selection. */
  selectedIndexes: number[];
  toggleLine: (lineIndex: number) => void;
}

interface LineSelection extends LineSelectionProps {
  /** The words of the selected lines. */
  words: PickedWord[];
  toggleWord: (key: string) => void;
  /** The selected lines without their excluded words. */
  pickedLines: string[];
}

export function useLineSelection(lines: TextLine[]): LineSelection {
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const wordsByLine = selectedIndexes.map((lineIndex) =>
    splitWords(lines[lineIndex]?.text ?? '').map((text, wordIndex) => {
      const key = `${lineIndex}:${wordIndex}`;
      return { key, text, isIncluded: !excludedKeys.includes(key) };
    }),
  );
  return {
    lines,
    selectedIndexes,
    toggleLine: (lineIndex) => setSelectedIndexes((indexes) => toggleItem(indexes, lineIndex)),
    words: wordsByLine.flat(),
    toggleWord: (key) => setExcludedKeys((keys) => toggleItem(keys, key)),
    pickedLines: wordsByLine.map((words) => words.flatMap((word) => (word.isIncluded ? word.text : [])).join(' ')),
  };
}
