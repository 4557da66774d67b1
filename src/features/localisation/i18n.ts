import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {getLocales} from 'react-native-localize';
import {en} from './en';
import {es} from './es';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: {en, es},
  lng: getLocales()[0]?.languageCode === 'en' ? 'en' : 'es',
  fallbackLng: 'es',
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
});

// `{{time, clock}}` gives a Spanish time its article: "la 1:30", but "las 2:30".
i18n.services.formatter?.add(
  'clock',
  (time: string) => `${time.startsWith('1:') ? 'la' : 'las'} ${time}`,
);
