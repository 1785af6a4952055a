import { LONG_NAME_FORM } from './token-forms';
import type { Token } from '../../../grammar/token';
import { hashWord, WORD_HASH_COUNT } from '../../../grammar/word-table';

/** Times, ordinals and meridiems that OCR reads without any digit. */
const MISREAD_WORDS =
  'soam sopm isam ispm lsam lspm ooam oopm tpm spm bpm sth bth gth isth lsth ii io ll lo ist lst arn prn pn pim ioam iiam ilam loam llam iopm iipm ilpm lopm lipm llpm ioth iith ilth loth lith llth';

const MISREAD_WORD_BIT = 1;
const NAME_PREFIX_BIT = 2;

function createHintBits(): Uint8Array {
  const bitsByHash = new Uint8Array(WORD_HASH_COUNT);
  for (const name of LONG_NAME_FORM.split('|')) {
    for (let length = 1; length <= name.length; length++) bitsByHash[hashWord(name.slice(0, length))] = NAME_PREFIX_BIT;
  }
  for (const word of MISREAD_WORDS.split(' ')) bitsByHash[hashWord(word)] = MISREAD_WORD_BIT | NAME_PREFIX_BIT;
  return bitsByHash;
}

let hintBits: Uint8Array | undefined;

/** Returns whether `token` is attached to `previous` in a way that a correctly read date or time does not. */
function isIrregularPair(previous: Token, token: Token): boolean {
  if (previous.kind === 'symbol') return previous.text === ':' || (previous.text === ',' && token.kind === 'number');
  return token.kind !== 'symbol' && token.text !== 'am' && token.text !== 'pm';
}

/** A necessary condition for `repairOcrErrors` to change the line of `tokens`, which spares most lines its searches. */
export function mayContainOcrError(tokens: readonly Token[]): boolean {
  const bitsByHash = (hintBits ??= createHintBits());
  let previous: Token | undefined;
  let followsNamePrefix = false;
  for (const token of tokens) {
    const bits = bitsByHash[token.hash] as number;
    if ((bits & MISREAD_WORD_BIT) !== 0) return true;
    if (previous !== undefined) {
      const isSpaced = previous.end < token.start;
      if (isSpaced ? token.kind === 'number' && previous.kind === 'number' : isIrregularPair(previous, token))
        return true;
      if (followsNamePrefix && token.kind === 'word' && bitsByHash[hashWord(token.text, previous.hash)] !== 0)
        return true;
    }
    previous = token;
    followsNamePrefix = bits !== 0;
  }
  return false;
}
