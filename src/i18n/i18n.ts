// Hermes has no Intl.PluralRules, which i18next needs to select a plural form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { replaceControlCharacters } from './control-characters';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// With bundled resources and `initAsync: false`, initialization completes before `init` returns.
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Interpolated values include file names and app labels.
  interpolation: { escape: replaceControlCharacters },
});
