import type {Page} from '@patli/domain/api';

/** For lists that are never split: page 1 holds all `items`, and later pages are empty. */
export const toSinglePage = <Item>(items: Item[], page: number): Page<Item> => ({
  items: page === 1 ? items : [],
  total: items.length,
  page,
});
