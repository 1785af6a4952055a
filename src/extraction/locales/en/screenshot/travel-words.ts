import { definePhrases } from '../../../grammar/phrase-set';
import { defineWords } from '../../../grammar/word-set';
import { definePhraseTable } from '../../../screenshot/phrase-table';

export const TRAVEL_MODES = definePhraseTable({
  flight: ['(flight|flights|airlines|airline|airways|boarding pass|nonstop)'],
  train: ['(train|trains|rail|railway|railways|railcard|platform|carriage)'],
  bus: ['(bus|coach station)'],
  ferry: ['(ferry|ferries)'],
});

/** The words and arrows between an origin and a destination. */
export const ROUTE_SEPARATORS = definePhrases('(to|- >|>|-|✈)');

/** Three capitals that are no airport code. */
export const NON_AIRPORT_CODES = defineWords(
  'air lte sms row seq pnr ref dep arr eta usd gbp eur the and for tsa pre gen adm',
);
