import type {FindParams} from '../../features/navigation/params/find';
import type {Screens} from '../../features/navigation/routes';
import {CategoryScreen} from '../../screens/catalogue/CategoryScreen';
import {DermocosmeticsScreen} from '../../screens/catalogue/DermocosmeticsScreen';
import {ProductScreen} from '../../screens/catalogue/ProductScreen';
import {FavouritesScreen} from '../../screens/favourites/FavouritesScreen';
import {ScannerScreen} from '../../screens/search/ScannerScreen';
import {SearchScreen} from '../../screens/search/SearchScreen';

export const findScreens: Screens<FindParams> = {
  Search: SearchScreen,
  Scanner: ScannerScreen,
  Product: ProductScreen,
  Category: CategoryScreen,
  Dermocosmetics: DermocosmeticsScreen,
  Favourites: FavouritesScreen,
};
