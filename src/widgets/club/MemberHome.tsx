import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useMembership} from '../../features/api/membershipApi';
import {standingOf} from '../../features/club/standing';
import {useFormat} from '../../features/localisation/useFormat';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {CartLinesSkeleton} from '../cart/CartLinesSkeleton';
import {SectionState} from '../status/SectionState';
import {ClubPage} from './ClubPage';
import {LeaveClub} from './LeaveClub';
import {MemberCard} from './MemberCard';
import {MemberOffers} from './MemberOffers';
import {MemberRewards} from './MemberRewards';
import {Programme} from './Programme';

export const MemberHome = ({name, since}: {name: string | null; since: string}): ReactNode => {
  const {t} = useTranslation('club');
  const {date} = useFormat();
  const membership = useMembership();
  const standing = standingOf(membership.data?.rewards);
  const card = (
    <MemberCard
      title={name ?? t('card.member')}
      caption={t('card.since', {date: date(since, 'monthYear')})}
      badge={
        standing.freeUnits > 0 ? t('card.free', {count: standing.freeUnits}) : t('card.member')
      }
    />
  );
  return (
    <ClubPage card={card}>
      {membership.data ? (
        <MemberRewards standing={standing} />
      ) : (
        <View>
          <SectionHeader title={t('progress.title')} />
          <SectionState query={membership} skeleton={<CartLinesSkeleton />} />
        </View>
      )}
      <MemberOffers />
      <Programme rewards={standing.notStarted} />
      <LeaveClub standing={standing} />
    </ClubPage>
  );
};
