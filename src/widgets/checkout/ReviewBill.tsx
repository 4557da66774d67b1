import {useNavigation} from '@react-navigation/native';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CartView} from '../../features/cart/cartView';
import {describeProblem} from '../../features/localisation/describeError';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card, Divider} from '../../shared/ui/Card';
import {Notice} from '../../shared/ui/Notice';
import {TextButton} from '../../shared/ui/TextButton';
import {LineNotice} from '../cart/LineNotice';
import {TotalsRows} from '../cart/TotalsRows';
import {OrderLineRow} from '../orders/OrderLineRow';
import {PrescriptionNotice} from '../orders/PrescriptionNotice';

export const ReviewBill = ({cart}: {cart: CartView}): ReactNode => {
  const {t} = useTranslation('checkout', {keyPrefix: 'review'});
  const navigation = useNavigation();
  return (
    <>
      <Card>
        {cart.items.map(item => (
          <View key={item.productId}>
            <OrderLineRow line={{...item.product, ...item}} />
            {!item.problem && <LineNotice item={item} />}
          </View>
        ))}
        {cart.items.some(item => item.product.requiresPrescription) && <PrescriptionNotice />}
        {cart.couponError && (
          <Notice
            tone="warning"
            icon={TicketX}
            title={t('couponLost', {code: cart.coupon?.code})}
            text={describeProblem(cart.couponError)}
          />
        )}
        <Divider />
        <TotalsRows bill={cart} couponCode={cart.coupon?.code} />
      </Card>
      <View style={styles.legal}>
        <AppText variant="meta" color="secondary" align="center">
          {t('legal')}
        </AppText>
        <View style={styles.links}>
          {(['terms', 'seller'] as const).map(page => (
            <TextButton
              key={page}
              label={t(page)}
              onPress={() => navigation.navigate('Legal', {page})}
            />
          ))}
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  legal: {paddingTop: space.sm, paddingHorizontal: space.xl},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl},
});
