import { isAttached, type Token } from '../../grammar/token';

/** Returns whether a bracket or a quotation that opens before `endIndex` is still open there. */
export function hasOpenMark(tokens: readonly Token[], endIndex: number): boolean {
  let isOpen = false;
  for (let index = 0; index < endIndex; index++) {
    const { text } = tokens[index] as Token;
    if (text === '[' || text === ']') isOpen = text === '[';
    else if (text === '"') isOpen = !isOpen && isAttached(tokens, index + 1);
  }
  return isOpen;
}
