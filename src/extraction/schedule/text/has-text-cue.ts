import type { CueMask } from '../../annotation/cues';
import { matchCues } from '../../annotation/match-cues';
import { tokenizeLine } from '../../grammar/tokenize-line';

/** Returns whether a word of the extracted `text` has a cue in `mask`. */
export function hasTextCue(text: string, mask: CueMask): boolean {
  return matchCues(tokenizeLine(text)).some((cues) => (cues & mask) !== 0);
}
