import type {Product} from '@patli/domain/api';
import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef} from 'react';
import type {ScrollViewProps} from 'react-native';
import type {ProductList} from '../../features/api/productPages';
import {FlashListCell} from '../../shared/ui/FlashListCell';
import {QueryState} from '../status/QueryState';
import {usePullToRefresh} from '../status/usePullToRefresh';
import {useCardLayout} from './cardLayout';
import {GridFooter} from './GridFooter';
import {GridRow} from './GridRow';
import {GridSkeleton} from './GridSkeleton';
import {ProductCard} from './ProductCard';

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

// FlashList's own `numColumns` layout overlaps two rows when a recycled first card gets shorter.
const splitIntoRows = (products: Product[], columnCount: number): Product[][] =>
  Array.from({length: Math.ceil(products.length / columnCount)}, (_, index) =>
    products.slice(index * columnCount, (index + 1) * columnCount),
  );

/** A paged list of cards, with its loading, failed and offline states. */
export const ProductGrid = ({list, header, empty, ...scroll}: ProductGridProps): ReactNode => {
  const {id, products, query, refresh} = list;
  const {error, isFetching, refetch} = query;
  const {columns, isStacked} = useCardLayout();
  const grid = useRef<FlashListRef<Product[]>>(null);
  useScrollToTop(grid);

  useEffect(() => {
    grid.current?.scrollToOffset({offset: 0, animated: false});
  }, [id]);

  const rows = useMemo(() => products && splitIntoRows(products, columns), [products, columns]);
  const renderRow = useCallback<ListRenderItem<Product[]>>(
    ({item: row}) => (
      <GridRow
        columnCount={columns}
        renderCell={index =>
          row[index] && <ProductCard product={row[index]} isStacked={isStacked} />
        }
      />
    ),
    [columns, isStacked],
  );

  return (
    <FlashList
      {...scroll}
      ref={grid}
      testID="product-grid"
      data={rows}
      keyExtractor={getRowKey}
      CellRendererComponent={FlashListCell}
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
          skeleton={<GridSkeleton />}>
          {() => empty}
        </QueryState>
      }
    />
  );
};
