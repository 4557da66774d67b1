import {useNavigation} from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSyncQuery} from '../../features/cart/cartQueries';
import {describeProblem} from '../../features/localisation/describeError';
import {EmptyState} from '../../shared/ui/EmptyState';
import {QueryState} from '../status/QueryState';
import {CartLinesSkeleton} from './CartLinesSkeleton';

/** Online, a customer's cart is called empty only once the server has said so. */
export const EmptyCart = (): ReactNode => {
  const {t} = useTranslation('cart');
  const navigation = useNavigation();
  const sync = useSyncQuery();
  const emptyState = (
    <EmptyState
      inline
      icon={ShoppingBag}
      hue="blue"
      title={describeProblem({code: 'cart_empty'})}
      text={t('empty.text')}
      action={{label: t('empty.offers'), onPress: () => navigation.navigate('Offers')}}
    />
  );
  const skeleton = (
    <View style={styles.fill}>
      <CartLinesSkeleton />
    </View>
  );
  return (
    <View style={[styles.fill, styles.centre]}>
      {!sync.isEnabled || sync.isPaused ? (
        emptyState
      ) : (
        <QueryState inline query={sync} skeleton={skeleton}>
          {() => emptyState}
        </QueryState>
      )}
    </View>
  );
};

const styles = StyleSheet.create({fill: {flexGrow: 1}, centre: {justifyContent: 'center'}});
