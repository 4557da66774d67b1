import type {Language} from '@patli/domain';
import {useTranslation} from 'react-i18next';
import {languageChosen} from '../redux/preferencesSlice';
import {store} from '../redux/store';
import {i18n} from './i18n';

export const useLanguage = (): Language => useTranslation().i18n.language as Language;

export const chooseLanguage = (language: Language): void => {
  store.dispatch(languageChosen(language));
  void i18n.changeLanguage(language);
};

export const restoreLanguage = async (): Promise<void> => {
  const {language} = store.getState().preferences;
  if (language) await i18n.changeLanguage(language);
};
