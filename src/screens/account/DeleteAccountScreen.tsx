import Eraser from 'lucide-react-native/icons/eraser';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Illustration} from '../../shared/ui/Illustration';
import {Screen} from '../../shared/ui/Screen';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {DeleteAccountSheet} from '../../widgets/account/DeleteAccountSheet';
import {SignedInOnly} from '../../widgets/account/SignedInOnly';
import {DetailRow} from '../../widgets/orders/DetailRow';

const CONSEQUENCES = [
  {topic: 'data', icon: Eraser, hue: 'orange'},
  {topic: 'club', icon: Gift, hue: 'violet'},
  {topic: 'orders', icon: Package, hue: 'blue'},
] as const;

const AccountDeletion = ({email}: {email: string}): ReactNode => {
  const {t} = useTranslation('account', {keyPrefix: 'deletion'});
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <Screen>
      <ScreenHeader attached title={t('title')} />
      <ScreenScroll>
        <Card attached style={styles.card}>
          <Illustration glyph={UserRoundX} hue="red" />
          <AppText role="heading" variant="heading" align="center">
            {t('heading')}
          </AppText>
          {CONSEQUENCES.map(({topic, ...badge}) => (
            <DetailRow
              key={topic}
              {...badge}
              title={t(`${topic}.title`)}
              caption={t(`${topic}.text`)}
            />
          ))}
        </Card>
      </ScreenScroll>
      <ScreenFooter>
        <Button variant="danger" label={t('action')} onPress={() => setSheetOpen(true)} />
      </ScreenFooter>
      {isSheetOpen && <DeleteAccountSheet email={email} onClose={() => setSheetOpen(false)} />}
    </Screen>
  );
};

export const DeleteAccountScreen = (): ReactNode => {
  const {t} = useTranslation('account');
  return (
    <SignedInOnly title={t('deletion.title')}>
      {({email}) => <AccountDeletion email={email} />}
    </SignedInOnly>
  );
};

const styles = StyleSheet.create({card: {gap: space.md, paddingBottom: space.xl}});
