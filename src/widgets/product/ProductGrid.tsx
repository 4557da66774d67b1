import type {Product} from '@patli/domain/api';
import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useCallback, useEffect, useRef} from 'react';
import {type ScrollViewProps, StyleSheet, View, type ViewStyle} from 'react-native';
import type {ProductList} from '../../features/api/productPages';
import {space} from '../../shared/theme/metrics';
import {Shimmer} from '../../shared/ui/Skeleton';
import {QueryState} from '../status/QueryState';
import {usePullToRefresh} from '../status/usePullToRefresh';
import {CARD, useCardLayout} from './cardLayout';
import {GridFooter} from './GridFooter';
import {ProductCard} from './ProductCard';
import {ProductCardSkeleton} from './ProductCardSkeleton';

type ProductGridProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> & {
  list: ProductList;
  /** Scrolls with the cards, from edge to edge, and stays in every state. */
  header?: ReactElement;
  /** An inline EmptyState. */
  empty: ReactNode;
};

const keyOf = (product: Product): string => product.id;

// FlashList would otherwise follow the first visible card when the order changes.
const STAY_PUT = {disabled: true};

const cellStyle = (index: number, columns: number): ViewStyle[] => [
  styles.cell,
  {
    paddingLeft: index % columns === 0 ? space.gutter : CARD.gap / 2,
    paddingRight: index % columns === columns - 1 ? space.gutter : CARD.gap / 2,
  },
];

const GridSkeleton = ({columns}: {columns: number}): ReactNode => (
  <Shimmer style={styles.skeleton}>
    {Array.from({length: columns * 3}, (_, index) => (
      <View key={index} style={{width: `${100 / columns}%`}}>
        <View style={cellStyle(index, columns)}>
          <ProductCardSkeleton />
        </View>
      </View>
    ))}
  </Shimmer>
);

/** A paged list of cards, with its loading, failed and offline states. */
export const ProductGrid = ({list, header, empty, ...scroll}: ProductGridProps): ReactNode => {
  const {id, products, query, refresh} = list;
  const {error, isFetching, refetch} = query;
  const {columns} = useCardLayout();
  const grid = useRef<FlashListRef<Product>>(null);

  useEffect(() => {
    grid.current?.scrollToOffset({offset: 0, animated: false});
  }, [id]);

  const renderCard = useCallback<ListRenderItem<Product>>(
    ({item, index}) => (
      <View style={cellStyle(index, columns)}>
        <ProductCard product={item} />
      </View>
    ),
    [columns],
  );

  return (
    <FlashList
      {...scroll}
      ref={grid}
      testID="product-grid"
      data={products}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={renderCard}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={usePullToRefresh(refresh)}
      onEndReachedThreshold={1.5}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      ListHeaderComponent={header}
      ListFooterComponent={<GridFooter query={query} />}
      ListEmptyComponent={
        <QueryState
          inline
          query={{data: products, error, isFetching, refetch}}
          skeleton={<GridSkeleton columns={columns} />}>
          {() => empty}
        </QueryState>
      }
    />
  );
};

const styles = StyleSheet.create({
  cell: {flexGrow: 1, paddingBottom: CARD.gap},
  skeleton: {flexDirection: 'row', flexWrap: 'wrap'},
});
