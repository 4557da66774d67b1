import {type Language, LANGUAGES} from '@patli/domain';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import type {I18nProvider, TranslationMessages} from 'react-admin';
import {phrasesIn} from './messages';

const LANGUAGE_KEY = 'patli.backOffice.language';

const firstLanguage =
  LANGUAGES.find(language => language === localStorage.getItem(LANGUAGE_KEY)) ??
  (navigator.language.startsWith('en') ? 'en' : 'es');

const polyglot = polyglotI18nProvider(
  language => {
    document.documentElement.lang = language;
    return phrasesIn(language as Language) as unknown as TranslationMessages;
  },
  firstLanguage,
  {allowMissing: true},
);

export const i18nProvider: I18nProvider = {
  ...polyglot,
  // react-admin labels a field by resource, and here a field has one label everywhere.
  translate: (key, values) =>
    polyglot.translate(key.replace(/^resources\.[^.]+\.(?=fields\.)/, ''), values),
  changeLocale: language => {
    localStorage.setItem(LANGUAGE_KEY, language);
    return polyglot.changeLocale(language);
  },
};
