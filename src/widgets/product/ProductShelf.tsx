import type {Product} from '@patli/domain/api';
import {type ReactNode, useDeferredValue} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Shimmer} from '../../shared/ui/Skeleton';
import {CARD, useCardLayout} from './cardLayout';
import {ProductCard} from './ProductCard';
import {ProductCardSkeleton} from './ProductCardSkeleton';

const MAX_CARD_COUNT = 10;
/** Enough to fill the viewport. The rest mount after the first paint. */
const INITIAL_CARD_COUNT = 3;

/** The first few products in a row that scrolls sideways. Without products it is a skeleton. */
export const ProductShelf = ({products}: {products: readonly Product[] | undefined}): ReactNode => {
  const cell = {width: useCardLayout().shelfWidth};
  const {isLargeText} = useTheme();
  const cardCount = useDeferredValue(MAX_CARD_COUNT, INITIAL_CARD_COUNT);
  if (!products) {
    return (
      <Shimmer style={[styles.row, styles.clipped]}>
        {Array.from({length: INITIAL_CARD_COUNT}, (_, index) => (
          <View key={index} style={cell}>
            <ProductCardSkeleton />
          </View>
        ))}
      </Shimmer>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={cell.width + CARD.gap}
      style={styles.shelf}
      contentContainerStyle={styles.row}>
      {products.slice(0, cardCount).map(product => (
        <View key={product.id} style={cell}>
          <ProductCard product={product} isStacked={isLargeText} />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  shelf: {flexGrow: 0},
  row: {flexDirection: 'row', gap: CARD.gap, paddingHorizontal: space.gutter},
  clipped: {overflow: 'hidden'},
});
