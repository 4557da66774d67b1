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
  const empty = (
    <View style={styles.centre}>
      <EmptyState
        inline
        icon={ShoppingBag}
        hue="blue"
        title={describeProblem({code: 'cart_empty'})}
        text={t('empty.text')}
        action={{label: t('empty.offers'), onPress: () => navigation.navigate('Offers')}}
      />
    </View>
  );
  if (!sync.isEnabled || sync.isPaused) return empty;
  return (
    <QueryState inline query={sync} skeleton={<CartLinesSkeleton />}>
      {() => empty}
    </QueryState>
  );
};

const styles = StyleSheet.create({centre: {flexGrow: 1, justifyContent: 'center'}});
