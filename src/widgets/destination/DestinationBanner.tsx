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
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {HeroPanel} from '../../shared/ui/HeroHeader';
import {Icon} from '../../shared/ui/Icon';
import {DELIVERY_ICONS} from './deliveryIcons';
import {DestinationSheet} from './DestinationSheet';

/** Home's banner: the current delivery promise and its destination. */
export const DestinationBanner = (): ReactNode => {
  const {t} = useTranslation('cart', {keyPrefix: 'destination'});
  const {money} = useFormat();
  const {isLargeText} = useTheme();
  const {address, postcode} = useDestination();
  const kind = useDeliveryKind();
  const [isSheetOpen, setSheetOpen] = useState(false);

  const getCaption = (): string | undefined => {
    if (!postcode) return isLargeText ? undefined : t('invitation');
    const name = address ? address.label : t('postcodeOf', {postcode});
    const detail = address ? formatStreetLine(address) : locatePostcode(postcode)?.state;
    return detail && !isLargeText ? `${name} · ${detail}` : name;
  };

  const terms = {minutes: EXPRESS_MINUTES, amount: money(NATIONAL_MINIMUM_CENTS)};
  const caption = getCaption();
  const iconFill = kind === 'asap' ? 'bolt' : undefined;

  return (
    <>
      <HeroPanel onPress={() => setSheetOpen(true)}>
        {!isLargeText && (
          <Icon glyph={DELIVERY_ICONS[kind]} color={iconFill ?? 'onFill'} fill={iconFill} />
        )}
        <View style={styles.text}>
          <AppText variant={isLargeText ? 'meta' : 'item'} weight="semibold" color="onFill">
            {postcode ? t(`promise.${kind}`, terms) : t('question')}
          </AppText>
          {caption ? (
            <AppText variant="meta" color="onFill" numberOfLines={1}>
              {caption}
            </AppText>
          ) : null}
        </View>
        <Icon glyph={ChevronDown} color="onFill" size={20} />
      </HeroPanel>
      <DestinationSheet visible={isSheetOpen} onClose={() => setSheetOpen(false)} />
    </>
  );
};

const styles = StyleSheet.create({text: {flex: 1}});
