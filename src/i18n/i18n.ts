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

// The built-in `number` format caches an Intl.NumberFormat per distinct value and never evicts it. On Hermes each
// holds a JNI global reference, of which a process may have 51,200.
const numberFormat = new Intl.NumberFormat(i18n.language);
i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));
