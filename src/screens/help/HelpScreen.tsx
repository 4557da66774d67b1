import Mail from 'lucide-react-native/icons/mail';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSettings} from '../../features/api/settingsApi';
import {callTo, mailTo} from '../../features/contact/handOffs';
import type {ScreenProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {MenuCard} from '../../widgets/account/MenuCard';
import {useHandOff} from '../../widgets/contact/useHandOff';
import {EmergencyNotice} from '../../widgets/help/EmergencyNotice';
import {Questions} from '../../widgets/help/Questions';
import {SupportCard, SupportCardSkeleton} from '../../widgets/help/SupportCard';
import {SectionState} from '../../widgets/status/SectionState';

export const HelpScreen = ({navigation}: ScreenProps<'Help'>): ReactNode => {
  const {t} = useTranslation(['help', 'account']);
  const settings = useSettings();
  const {supportPhone, suggestionsEmail, consultationUrl} = settings.data ?? {};
  const {handOff, fallbackSheet} = useHandOff();
  return (
    <Screen>
      <ScreenHeader title={t('account:help')} />
      <ScreenScroll contentContainerStyle={styles.page}>
        {!settings.data && !settings.isFetching && <SectionHeader title={t('support.section')} />}
        {!settings.data && <SectionState query={settings} skeleton={<SupportCardSkeleton />} />}
        {supportPhone ? (
          <SupportCard phone={supportPhone} onCall={() => handOff(callTo(supportPhone))} />
        ) : null}
        {supportPhone === null && (
          <Notice tone="info" icon={PhoneOff} text={t('support.none')} style={styles.inset} />
        )}
        <EmergencyNotice />
        <MenuCard>
          {suggestionsEmail ? (
            <ListRow
              icon={Mail}
              hue="blue"
              title={t('suggestions.title')}
              caption={t('suggestions.caption')}
              onPress={() => handOff(mailTo(suggestionsEmail, t('suggestions.subject')))}
            />
          ) : null}
          {consultationUrl ? (
            <ListRow
              icon={Stethoscope}
              hue="teal"
              title={t('account:consultation')}
              caption={t('account:consultationCaption')}
              onPress={() => navigation.navigate('Consultation')}
            />
          ) : null}
          <ListRow
            icon={Store}
            hue="orange"
            title={t('account:branches')}
            caption={t('account:branchesCaption')}
            onPress={() => navigation.navigate('Branches')}
          />
        </MenuCard>
        <Questions />
      </ScreenScroll>
      {fallbackSheet}
    </Screen>
  );
};

const styles = StyleSheet.create({
  page: {paddingTop: space.sm},
  inset: {marginHorizontal: space.gutter},
});
