import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDeliveryKind} from '../../features/destination/useDeliveryPromise';
import {useDestination} from '../../features/destination/useDestination';
import {Notice} from '../../shared/ui/Notice';
import {DELIVERY_ICONS} from './deliveryIcons';
import {DestinationSheet} from './DestinationSheet';

/** The cart's address selector. */
export const DestinationNotice = memo(() => {
  const {t} = useTranslation('cart', {keyPrefix: 'destination'});
  const {address, postcode} = useDestination();
  const kind = useDeliveryKind();
  const [isPicking, setPicking] = useState(false);
  const place = address ? `${address.label}, ${postcode}` : postcode;
  return (
    <>
      <Notice
        tone="info"
        icon={DELIVERY_ICONS[kind]}
        title={place ? t(`mode.${kind}`) : t('question')}
        text={place ? t('to', {place}) : undefined}
        action={{label: t(place ? 'change' : 'choose'), onPress: () => setPicking(true)}}
      />
      <DestinationSheet visible={isPicking} onClose={() => setPicking(false)} />
    </>
  );
});
