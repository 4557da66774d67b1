import {type Language, LANGUAGES} from '@patli/domain';
import Languages from 'lucide-react-native/icons/languages';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {chooseLanguage, useLanguage} from '../../features/localisation/language';
import {ListRow} from '../../shared/ui/ListRow';
import {OptionCard} from '../../shared/ui/OptionCard';
import {Sheet} from '../../shared/ui/Sheet';

// Each in its own tongue, for someone who cannot read the current one.
const NAMES: Record<Language, string> = {es: 'Español', en: 'English'};

export const LanguageRow = (): ReactNode => {
  const {t} = useTranslation('account');
  const current = useLanguage();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('language')}
        caption={NAMES[current]}
        icon={Languages}
        hue="indigo"
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('language')} onClose={() => setOpen(false)}>
        {LANGUAGES.map(language => (
          <OptionCard
            key={language}
            title={NAMES[language]}
            selected={language === current}
            onPress={() => {
              chooseLanguage(language);
              setOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
};
