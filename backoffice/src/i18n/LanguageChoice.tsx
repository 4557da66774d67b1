import type {ReactNode} from 'react';
import {useLocaleState} from 'react-admin';
import {Pills} from '../ui/Pills';
import {useText} from './useText';

const CHOICES = [
  {id: 'es', name: 'Español'},
  {id: 'en', name: 'English'},
];

export const LanguageChoice = (): ReactNode => {
  const t = useText();
  const [language, setLanguage] = useLocaleState();
  return (
    <Pills
      label={t('account.language')}
      choices={CHOICES}
      value={language}
      onChange={setLanguage}
    />
  );
};
