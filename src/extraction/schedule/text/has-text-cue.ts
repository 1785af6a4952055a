import type { CueMask } from '../../flyer/cue-kinds';
import { matchCues } from '../../flyer/match-cues';
import { tokenizeLine } from '../../grammar/tokenize-line';

/** Returns whether a word of the extracted `text` has a cue in `mask`. */
export function hasTextCue(text: string, mask: CueMask): boolean {
  return matchCues(tokenizeLine(text)).some((cues) => (cues & mask) !== 0);
}
