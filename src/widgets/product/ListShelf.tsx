import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ProductList} from '../../features/api/productPages';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {SectionState} from '../status/SectionState';
import {ProductShelf} from './ProductShelf';

type ListShelfProps = {
  list: Pick<ProductList, 'products' | 'query'>;
  /** A ListRow that leads somewhere with more to see. */
  empty: ReactNode;
};

/** The start of a product list as a shelf, with its loading, failed and offline states. */
export const ListShelf = ({list: {products, query}, empty}: ListShelfProps): ReactNode => {
  const shelf = <ProductShelf products={products} />;
  if (!products) return <SectionState query={query} skeleton={shelf} />;
  return products.length > 0 ? shelf : <Card style={styles.inset}>{empty}</Card>;
};

const styles = StyleSheet.create({inset: {marginHorizontal: space.gutter}});
