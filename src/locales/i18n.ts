import { createInstance } from 'i18next';
import { ENGLISH } from './en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: ENGLISH } },
  initAsync: false,
  nsSeparator: false,
  // Values are rendered as text, never as markup.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) =>
    console.error(`Missing translation key=${key}`),
});
