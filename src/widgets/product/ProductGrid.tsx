import type {Product} from '@patli/domain/api';
import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef} from 'react';
import {type ScrollViewProps, StyleSheet, View} from 'react-native';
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

const getRowKey = (row: Product[]): string => row.map(({id}) => id).join();

// FlashList would otherwise anchor the scroll position to the first visible row after a sort.
const NO_SCROLL_ANCHORING = {disabled: true};

const SKELETON_ROW_COUNT = 3;

// FlashList's own `numColumns` layout overlaps two rows when a recycled first card gets shorter.
const splitIntoRows = (products: Product[], columnCount: number): Product[][] =>
  Array.from({length: Math.ceil(products.length / columnCount)}, (_, index) =>
    products.slice(index * columnCount, (index + 1) * columnCount),
  );

type GridRowProps = {columnCount: number; renderCell: (columnIndex: number) => ReactNode};

const GridRow = ({columnCount, renderCell}: GridRowProps): ReactNode => (
  <View style={styles.row}>
    {Array.from({length: columnCount}, (_, columnIndex) => (
      <View key={columnIndex} style={styles.cell}>
        {renderCell(columnIndex)}
      </View>
    ))}
  </View>
);

const GridSkeleton = ({columnCount}: {columnCount: number}): ReactNode => (
  <Shimmer>
    {Array.from({length: SKELETON_ROW_COUNT}, (_, index) => (
      <GridRow key={index} columnCount={columnCount} renderCell={() => <ProductCardSkeleton />} />
    ))}
  </Shimmer>
);

/** A paged list of cards, with its loading, failed and offline states. */
export const ProductGrid = ({list, header, empty, ...scroll}: ProductGridProps): ReactNode => {
  const {id, products, query, refresh} = list;
  const {error, isFetching, refetch} = query;
  const {columns} = useCardLayout();
  const grid = useRef<FlashListRef<Product[]>>(null);

  useEffect(() => {
    grid.current?.scrollToOffset({offset: 0, animated: false});
  }, [id]);

  const rows = useMemo(() => products && splitIntoRows(products, columns), [products, columns]);
  const renderRow = useCallback<ListRenderItem<Product[]>>(
    ({item: row}) => (
      <GridRow
        columnCount={columns}
        renderCell={index => row[index] && <ProductCard product={row[index]} />}
      />
    ),
    [columns],
  );

  return (
    <FlashList
      {...scroll}
      ref={grid}
      testID="product-grid"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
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
          skeleton={<GridSkeleton columnCount={columns} />}>
          {() => empty}
        </QueryState>
      }
    />
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: CARD.gap,
    paddingHorizontal: space.gutter,
    paddingBottom: CARD.gap,
  },
  cell: {flex: 1},
});
