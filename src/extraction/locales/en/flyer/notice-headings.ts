import { definePhrases } from '../../../grammar/phrase-set';

/** Headlines that address the reader. */
export const READER_ADDRESSES = definePhrases('dear|hey|attention', 'calling all');

/** Headlines that, as a whole, name the kind of document and not its event. */
export const NOTICE_HEADINGS = definePhrases(
  'public|important|special|friendly? notice|reminder|announcement',
  'notice to all? residents|tenants|parents|customers|members|students|staff',
  '(please note|heads up|save the date)',
);
