import type {ShopParams} from '../../features/navigation/params/shop';
import type {Screens} from '../../features/navigation/routes';
import {CartScreen} from '../../screens/cart/CartScreen';
import {HomeScreen} from '../../screens/home/HomeScreen';
import {OffersScreen} from '../../screens/home/OffersScreen';

export const shopScreens: Screens<ShopParams> = {
  Home: HomeScreen,
  Offers: OffersScreen,
  Cart: CartScreen,
};
