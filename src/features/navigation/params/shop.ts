import type {Category} from '@patli/domain';

export type ShopParams = {
  Home: undefined;
  Offers: {category?: Category; membersOnly?: boolean} | undefined;
  Cart: undefined;
};
