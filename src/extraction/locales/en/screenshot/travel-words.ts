import { definePhrases } from '../../../grammar/phrase-set';
import { definePhraseTable } from '../../../grammar/phrase-table';
import { defineWords } from '../../../grammar/word-set';

export const TRAVEL_MODES = definePhraseTable({
  flight: ['(flight|flights|airlines|airline|airways|boarding pass|nonstop|non - stop|airbus|boeing)'],
  train: ['(train|trains|rail|railway|railways|railcard|carriage|coach a|coach b|coach c|coach d)'],
  bus: ['(bus|coach station)'],
  ferry: ['(ferry|ferries)'],
});

/** The words and arrows between an origin and a destination. */
export const ROUTE_SEPARATORS = definePhrases('(to|- >|>|-|✈)');

/** Three capitals that are no airport code. */
export const NON_AIRPORT_CODES = defineWords(
  'air lte sms row seq pnr ref dep arr eta usd gbp eur the and for tsa pre gen adm tba tbd tbc',
);

/** Words that precede "to" in a title or a button rather than in a route. */
export const NON_ORIGIN_WORDS = defineWords(
  'add back go guide how intro introduction journey return road tribute welcome',
);
