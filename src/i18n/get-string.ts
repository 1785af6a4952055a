import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { strings } from './en/strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof strings };
  }
}

const i18next = createInstance();

void i18next.init({
  lng: 'en',
  resources: { en: { translation: strings } },
  // No string is rendered as HTML.
  interpolation: { escapeValue: false },
});

/** Returns the string for a key such as `common.cancel`. The compiler checks keys and interpolation values. */
export const getString = i18next.t;
