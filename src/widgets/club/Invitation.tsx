import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMembership} from '../../features/api/membershipApi';
import {standingOf} from '../../features/club/standing';
import {useJoin} from '../../features/club/useJoin';
import {requireSignIn} from '../../features/session/signInFlow';
import {useIsSignedIn} from '../../features/session/useUser';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {TextButton} from '../../shared/ui/TextButton';
import {FailureNotice} from '../forms/SubmitButton';
import {DetailRow} from '../orders/DetailRow';
import {ClubPage} from './ClubPage';
import {MemberCard} from './MemberCard';
import {MemberOffers} from './MemberOffers';
import {Programme} from './Programme';

const BENEFITS = [
  {name: 'rewards', icon: Gift, hue: 'violet'},
  {name: 'prices', icon: BadgePercent, hue: 'pink'},
  {name: 'free', icon: HandHeart, hue: 'teal'},
] as const;

export const Invitation = (): ReactNode => {
  const {t} = useTranslation('club', {keyPrefix: 'invitation'});
  const isSignedIn = useIsSignedIn();
  const {notStarted} = standingOf(useMembership().data?.rewards);
  const {join, isJoining, errorText} = useJoin();
  return (
    <>
      <ClubPage card={<MemberCard title={t('headline')} caption={t('text')} badge={t('badge')} />}>
        <Card style={styles.benefits}>
          {BENEFITS.map(({name, ...look}) => (
            <DetailRow
              key={name}
              {...look}
              title={t(`benefits.${name}.title`)}
              caption={t(`benefits.${name}.text`)}
            />
          ))}
        </Card>
        {!isSignedIn && (
          <TextButton label={t('signIn')} onPress={requireSignIn} style={styles.signIn} />
        )}
        <MemberOffers />
        {isSignedIn && (
          <Programme rewards={notStarted.filter(({product}) => !product.requiresPrescription)} />
        )}
      </ClubPage>
      <ScreenFooter>
        <FailureNotice pinned text={errorText} />
        <Button label={t('join')} loading={isJoining} onPress={join} />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  benefits: {gap: space.md},
  signIn: {alignSelf: 'center', paddingHorizontal: space.md},
});
