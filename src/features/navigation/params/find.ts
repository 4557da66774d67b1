import type {Category} from '@patli/domain';

export type FindParams = {
  Search: {query?: string; focus?: boolean} | undefined;
  Scanner: undefined;
  Product: {productId: string};
  Category: {category: Category; brand?: string; tag?: string};
  Dermocosmetics: undefined;
  Favourites: undefined;
};
