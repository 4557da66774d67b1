import {
  EXPRESS_MINUTES,
  MINUTE_MS,
  NATIONAL_BUSINESS_DAYS,
  NATIONAL_MINIMUM_CENTS,
  PAYMENT_WINDOW_MS,
} from '@patli/domain';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSettings} from '../../features/api/settingsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Captioned} from '../../shared/ui/Captioned';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {MenuCard} from '../account/MenuCard';
import {Disclosure} from './Disclosure';

const TOPICS = ['express', 'national', 'payment', 'refused', 'prescription', 'cancelling'] as const;

/** The figures come from the rules themselves, so the answers cannot drift from them. */
export const Questions = (): ReactNode => {
  const {t} = useTranslation('help', {keyPrefix: 'questions'});
  const {money} = useFormat();
  const takesCards = Boolean(useSettings().data?.cardFormUrl);
  const [opened, setOpened] = useState<string | null>(null);
  const figures = {
    ...NATIONAL_BUSINESS_DAYS,
    minutes: EXPRESS_MINUTES,
    minimum: money(NATIONAL_MINIMUM_CENTS),
    minutesToPay: PAYMENT_WINDOW_MS / MINUTE_MS,
  };
  return (
    <View>
      <SectionHeader title={t('title')} />
      <MenuCard>
        {TOPICS.filter(topic => takesCards || topic !== 'refused').map(topic => (
          <Disclosure
            key={topic}
            summary={<Captioned title={t(`${topic}.question`)} />}
            isOpen={topic === opened}
            onToggle={() => setOpened(topic === opened ? null : topic)}>
            <AppText color="secondary">
              {t(`${topic}.answer`, figures)}
              {topic === 'payment' && takesCards && ` ${t('payment.online')}`}
            </AppText>
          </Disclosure>
        ))}
      </MenuCard>
    </View>
  );
};
