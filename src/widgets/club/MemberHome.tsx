import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useMembership} from '../../features/api/membershipApi';
import {standingOf} from '../../features/club/standing';
import {useFormat} from '../../features/localisation/useFormat';
import {CartLinesSkeleton} from '../cart/CartLinesSkeleton';
import {SectionState} from '../status/SectionState';
import {ClubPage} from './ClubPage';
import {LeaveClub} from './LeaveClub';
import {MemberCard} from './MemberCard';
import {MemberOffers} from './MemberOffers';
import {MemberRewards} from './MemberRewards';
import {Programme} from './Programme';

export const MemberHome = ({name, since}: {name: string | null; since: string}): ReactNode => {
  const {t} = useTranslation('club', {keyPrefix: 'card'});
  const {date} = useFormat();
  const membership = useMembership();
  const standing = standingOf(membership.data?.rewards);
  const card = (
    <MemberCard
      title={name ?? t('member')}
      caption={t('since', {date: date(since, 'monthYear')})}
      badge={standing.freeUnits > 0 ? t('free', {count: standing.freeUnits}) : t('member')}
    />
  );
  return (
    <ClubPage card={card}>
      {membership.data ? (
        <MemberRewards standing={standing} />
      ) : (
        <SectionState query={membership} skeleton={<CartLinesSkeleton />} />
      )}
      <MemberOffers />
      <Programme rewards={standing.notStarted} />
      <LeaveClub standing={standing} />
    </ClubPage>
  );
};
