import type {Product} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMembership} from '../../features/api/membershipApi';
import {usePrice} from '../../features/catalogue/usePrice';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsMember} from '../../features/session/useUser';
import {Notice} from '../../shared/ui/Notice';
import {RewardStamps} from '../product/RewardStamps';

/** What Club Patli gives on this product: a member sees progress, anyone else a way to join. */
export const ClubNotices = ({product}: {product: Product}): ReactNode => {
  const {t} = useTranslation(['product', 'catalogue']);
  const navigation = useNavigation();
  const {money} = useFormat();
  const isMember = useIsMember();
  const {memberOffer, unitPriceCents} = usePrice(product);
  const membership = useMembership().data;
  const rewards = isMember ? membership?.rewards : undefined;
  const {unitsCounted: counted = 0, freeAvailable = 0} =
    rewards?.find(({productId}) => productId === product.id) ?? {};
  const {reward} = product;
  const join = {
    label: t('join'),
    spokenLabel: t('joinClub'),
    onPress: () => navigation.navigate('Club'),
  };

  return (
    <>
      {memberOffer && (
        <Notice
          stacked
          tone="club"
          icon={BadgePercent}
          title={t('catalogue:clubPriceOf', {amount: money(memberOffer.offerPriceCents)})}
          text={t('clubSaving', {amount: money(unitPriceCents - memberOffer.offerPriceCents)})}
          action={join}
        />
      )}
      {reward && (
        <Notice
          stacked
          tone="club"
          icon={Gift}
          title={t('reward.terms', reward)}
          text={
            rewards
              ? t('reward.progress', {counted, needed: reward.buyQty})
              : t('reward.forMembers')
          }
          action={isMember || memberOffer ? undefined : join}
          trailing={
            rewards && (
              <View style={styles.stamps}>
                <RewardStamps counted={counted} needed={reward.buyQty} />
              </View>
            )
          }
        />
      )}
      {freeAvailable > 0 && (
        <Notice
          tone="club"
          icon={PartyPopper}
          title={t('reward.earned', {count: freeAvailable})}
          text={t('reward.claim', {count: freeAvailable})}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({stamps: {paddingVertical: 10}});
