import Headset from 'lucide-react-native/icons/headset';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import Package from 'lucide-react-native/icons/package';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSettings} from '../../features/api/settingsApi';
import type {ScreenProps} from '../../features/navigation/routes';
import {useAppSelector} from '../../features/redux/store';
import {selectAccountId} from '../../features/session/sessionSlice';
import {useUser} from '../../features/session/useUser';
import {ListRow} from '../../shared/ui/ListRow';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {TextButton} from '../../shared/ui/TextButton';
import {AccountHeader} from '../../widgets/account/AccountHeader';
import {LanguageRow} from '../../widgets/account/LanguageRow';
import {MenuCard} from '../../widgets/account/MenuCard';
import {SignOutRow} from '../../widgets/account/SignOutRow';
import {LEGAL_PAGES, type LegalPage} from '../../widgets/legal/legalPages';

export const AccountScreen = ({navigation: {navigate}}: ScreenProps<'Account'>): ReactNode => {
  const {t} = useTranslation(['account', 'auth', 'legal']);
  const user = useUser();
  // An expired session leaves its data on the phone, and signing out is the way to erase it.
  const holdsAccount = useAppSelector(selectAccountId) !== null;
  const settings = useSettings().data;
  return (
    <Screen>
      <ScreenHeader root attached title={t('title')} />
      <ScreenScroll>
        <AccountHeader user={user} />
        {user && (
          <MenuCard>
            <ListRow
              title={t('orders')}
              icon={Package}
              hue="blue"
              onPress={() => navigate('Orders')}
            />
            <ListRow
              title={t('addresses')}
              icon={MapPinHouse}
              hue="violet"
              onPress={() => navigate('Addresses')}
            />
          </MenuCard>
        )}
        <MenuCard>
          <ListRow
            title={t('branches')}
            caption={t('branchesCaption')}
            icon={Store}
            hue="orange"
            onPress={() => navigate('Branches')}
          />
          {settings?.consultationUrl !== null && (
            <ListRow
              title={t('consultation')}
              caption={t('consultationCaption')}
              icon={Stethoscope}
              hue="teal"
              onPress={() => navigate('Consultation')}
            />
          )}
          <ListRow
            title={t('help')}
            caption={t('helpCaption')}
            icon={Headset}
            hue="green"
            onPress={() => navigate('Help')}
          />
        </MenuCard>
        <MenuCard>
          <LanguageRow />
          {user?.hasPassword && (
            <ListRow
              title={t('auth:change.title')}
              icon={LockKeyhole}
              hue="yellow"
              onPress={() => navigate('ChangePassword')}
            />
          )}
          {user?.hasPassword === false && settings?.passwordReset && (
            <ListRow
              title={t('setPassword')}
              icon={LockKeyhole}
              hue="yellow"
              onPress={() => navigate('ResetPassword', {email: user.email})}
            />
          )}
        </MenuCard>
        <MenuCard>
          {(Object.keys(LEGAL_PAGES) as LegalPage[]).map(page => (
            <ListRow
              key={page}
              title={t(`legal:${page}.title`)}
              icon={LEGAL_PAGES[page].icon}
              hue="blue"
              onPress={() => navigate('Legal', {page})}
            />
          ))}
        </MenuCard>
        {holdsAccount && (
          <MenuCard>
            <SignOutRow />
          </MenuCard>
        )}
        {user && (
          <TextButton
            label={t('deletion.title')}
            color="error"
            onPress={() => navigate('DeleteAccount')}
            style={styles.deletion}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({deletion: {alignSelf: 'center'}});
