// Hermes has no Intl.PluralRules, and Romanian has three plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../domain/text/language';
import { en } from './en';
import { ro } from './ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ro };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { ro: { translation: ro }, en: { translation: en } },
    initAsync: false,
    // React shows text as text, and printed pages escape for themselves.
    interpolation: { escapeValue: false },
  });
  return instance;
}
