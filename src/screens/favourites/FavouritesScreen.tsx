import Heart from 'lucide-react-native/icons/heart';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFavouriteProducts} from '../../features/api/favouritesApi';
import type {ScreenProps} from '../../features/navigation/routes';
import {useAppSelector} from '../../features/redux/store';
import {requireSignIn} from '../../features/session/signInFlow';
import {useIsSignedIn} from '../../features/session/useUser';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {GridSkeleton} from '../../widgets/product/GridSkeleton';
import {ProductGrid} from '../../widgets/product/ProductGrid';
import {QueryState} from '../../widgets/status/QueryState';

export const FavouritesScreen = ({navigation}: ScreenProps<'Favourites'>): ReactNode => {
  const {t} = useTranslation(['favourites', 'common', 'offers']);
  const isSignedIn = useIsSignedIn();
  const list = useFavouriteProducts();
  const {error, isFetching, refetch} = list.query;
  const {isLargeText} = useTheme();
  const count = useAppSelector(state => state.favourites.ids.length);
  const isEmpty = isSignedIn ? list.products?.length === 0 : !list.products?.length;

  const offers = {label: t('seeOffers'), onPress: () => navigation.navigate('Offers')};
  const signIn = {label: t('common:signIn'), onPress: () => requireSignIn(undefined, 'favourites')};
  const invitation = isSignedIn
    ? {title: t('empty.title'), text: t('empty.text'), action: offers}
    : {title: t('guest.title'), text: t('guest.text'), action: signIn, secondaryAction: offers};

  return (
    <Screen>
      <ScreenHeader
        root
        title={t('common:tabs.Favourites')}
        note={count > 0 && !isLargeText ? t('offers:products', {count}) : undefined}
      />
      {isEmpty ? (
        <EmptyState icon={Heart} hue="pink" {...invitation} />
      ) : (
        <QueryState
          query={{data: list.products, error, isFetching, refetch}}
          skeleton={<GridSkeleton style={styles.skeleton} />}>
          {() => <ProductGrid list={list} header={<View style={styles.top} />} empty={null} />}
        </QueryState>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  top: {height: space.gutter},
  skeleton: {flex: 1, paddingTop: space.gutter, overflow: 'hidden'},
});
