import {
  EXPRESS_MINUTES,
  formatStreetLine,
  locatePostcode,
  NATIONAL_MINIMUM_CENTS,
} from '@patli/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDeliveryKind} from '../../features/destination/useDeliveryPromise';
import {useDestination} from '../../features/destination/useDestination';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {HeroPanel} from '../../shared/ui/HeroHeader';
import {Icon} from '../../shared/ui/Icon';
import {DELIVERY_ICONS} from './deliveryIcons';
import {DestinationSheet} from './DestinationSheet';

/** Home's banner: what can be promised now, and to where. */
export const DestinationBanner = (): ReactNode => {
  const {t} = useTranslation('cart', {keyPrefix: 'destination'});
  const {money} = useFormat();
  const {address, postcode} = useDestination();
  const kind = useDeliveryKind();
  const [isPicking, setPicking] = useState(false);

  const terms = {minutes: EXPRESS_MINUTES, amount: money(NATIONAL_MINIMUM_CENTS)};
  const area = postcode
    ? [t('postcodeOf', {postcode}), locatePostcode(postcode)?.state].filter(Boolean).join(' · ')
    : t('invitation');
  const bolt = kind === 'asap' ? 'bolt' : undefined;

  return (
    <>
      <HeroPanel onPress={() => setPicking(true)}>
        <Icon glyph={DELIVERY_ICONS[kind]} color={bolt ?? 'onFill'} fill={bolt} />
        <View style={styles.words}>
          <AppText variant="item" color="onFill">
            {postcode ? t(`promise.${kind}`, terms) : t('question')}
          </AppText>
          <AppText variant="meta" color="onFill" numberOfLines={address ? 1 : undefined}>
            {address ? `${address.label} · ${formatStreetLine(address)}` : area}
          </AppText>
        </View>
        <Icon glyph={ChevronDown} color="onFill" size={20} />
      </HeroPanel>
      <DestinationSheet visible={isPicking} onClose={() => setPicking(false)} />
    </>
  );
};

const styles = StyleSheet.create({words: {flex: 1}});
