import {FavouriteEntity} from '../favourites/favourite.entity.ts';
import {ImageEntity} from '../images/image.entity.ts';
import {ImportRunEntity} from '../imports/importRun.entity.ts';
import {OfferEntity} from '../offers/offer.entity.ts';
import {RewardRuleEntity} from '../offers/rewardRule.entity.ts';
import {BranchEntity} from '../places/branch.entity.ts';
import {PostcodeEntity} from '../places/postcode.entity.ts';
import {ZoneEntity} from '../places/zone.entity.ts';
import {FacetEntity} from '../search/facet.entity.ts';
import {SearchWordEntity} from '../search/searchWord.entity.ts';
import {StockEntity} from '../stock/stock.entity.ts';
import {BarcodeEntity} from './barcode.entity.ts';
import {ProductEntity} from './product.entity.ts';

export const CATALOGUE_ENTITIES = [
  BarcodeEntity,
  BranchEntity,
  FacetEntity,
  FavouriteEntity,
  ImageEntity,
  ImportRunEntity,
  OfferEntity,
  PostcodeEntity,
  ProductEntity,
  RewardRuleEntity,
  SearchWordEntity,
  StockEntity,
  ZoneEntity,
];
