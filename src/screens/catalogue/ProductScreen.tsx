import type {Product} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet, View} from 'react-native';
import {useProduct} from '../../features/api/productsApi';
import {useSaleProblem} from '../../features/catalogue/useSaleProblem';
import type {ScreenProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {DeferredContent} from '../../shared/ui/DeferredContent';
import {Screen} from '../../shared/ui/Screen';
import {useScrollTracking} from '../../shared/ui/StatusBarShade';
import {Equivalents} from '../../widgets/productDetail/Equivalents';
import {ProductFacts} from '../../widgets/productDetail/ProductFacts';
import {ProductGallery} from '../../widgets/productDetail/ProductGallery';
import {ProductSkeleton} from '../../widgets/productDetail/ProductSkeleton';
import {ProductSummary} from '../../widgets/productDetail/ProductSummary';
import {ProductTopBar} from '../../widgets/productDetail/ProductTopBar';
import {PurchaseFooter} from '../../widgets/productDetail/PurchaseFooter';
import {QueryState} from '../../widgets/status/QueryState';

const ProductPage = ({product, ...scroll}: ScrollViewProps & {product: Product}): ReactNode => {
  const hasFormula = product.activeIngredient !== null;
  // What cannot be bought gives up its room to what can.
  const leadsWithEquivalents = useSaleProblem(product) !== null && hasFormula;
  return (
    <>
      <ScrollView
        {...scroll}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.page}>
        <View>
          <ProductGallery product={product} isCompact={leadsWithEquivalents} />
          <ProductSummary product={product} />
        </View>
        {hasFormula && <Equivalents product={product} isLeading={leadsWithEquivalents} />}
        <DeferredContent>
          <ProductFacts product={product} />
        </DeferredContent>
      </ScrollView>
      <PurchaseFooter product={product} />
    </>
  );
};

export const ProductScreen = ({route}: ScreenProps<'Product'>): ReactNode => {
  const query = useProduct(route.params.productId);
  const {offset, scrollProps} = useScrollTracking();
  return (
    <Screen>
      <ProductTopBar product={query.data} offset={offset} />
      <QueryState query={query} skeleton={<ProductSkeleton />}>
        {product => <ProductPage {...scrollProps} product={product} />}
      </QueryState>
    </Screen>
  );
};

const styles = StyleSheet.create({page: {gap: space.xs, paddingBottom: space.md}});
