import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useProductPages} from '../../features/api/productPages';
import {useIsSignedIn} from '../../features/session/useUser';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {ProductShelf} from '../product/ProductShelf';

/** Products of delivered orders. It takes no room until there are some. */
export const BuyAgainShelf = (): ReactNode => {
  const {t} = useTranslation('home');
  const isSignedIn = useIsSignedIn();
  const {products} = useProductPages('/buy-again', {}, {enabled: isSignedIn});
  if (!isSignedIn || !products?.length) return null;
  return (
    <View testID="buy-again">
      <SectionHeader title={t('buyAgain')} />
      <ProductShelf products={products} />
    </View>
  );
};
