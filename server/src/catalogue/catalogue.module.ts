import {Module} from '@nestjs/common';
import {FavouritesController} from '../favourites/favourites.controller.ts';
import {FavouritesService} from '../favourites/favourites.service.ts';
import {ImagesController} from '../images/images.controller.ts';
import {ImagesService} from '../images/images.service.ts';
import {ImportsController} from '../imports/imports.controller.ts';
import {ImportsService} from '../imports/imports.service.ts';
import {SheetWorkers} from '../imports/sheetWorkers.service.ts';
import {AdminOffersController} from '../offers/adminOffers.controller.ts';
import {AdminOffersService} from '../offers/adminOffers.service.ts';
import {AdminRewardRulesController} from '../offers/adminRewardRules.controller.ts';
import {AdminRewardRulesService} from '../offers/adminRewardRules.service.ts';
import {OffersController} from '../offers/offers.controller.ts';
import {AdminBranchesController} from '../places/adminBranches.controller.ts';
import {AdminBranchesService} from '../places/adminBranches.service.ts';
import {AdminZonesController} from '../places/adminZones.controller.ts';
import {AdminZonesService} from '../places/adminZones.service.ts';
import {PlacesController} from '../places/places.controller.ts';
import {PlacesService} from '../places/places.service.ts';
import {SearchService} from '../search/search.service.ts';
import {VocabularyService} from '../search/vocabulary.service.ts';
import {StockController} from '../stock/stock.controller.ts';
import {StockService} from '../stock/stock.service.ts';
import {AdminProductsController} from './adminProducts.controller.ts';
import {AdminProductsService} from './adminProducts.service.ts';
import {ProductPages} from './productPages.service.ts';
import {ProductsController} from './products.controller.ts';
import {ProductsService} from './products.service.ts';

@Module({
  controllers: [
    AdminBranchesController,
    AdminOffersController,
    AdminProductsController,
    AdminRewardRulesController,
    AdminZonesController,
    FavouritesController,
    ImagesController,
    ImportsController,
    OffersController,
    PlacesController,
    ProductsController,
    StockController,
  ],
  providers: [
    AdminBranchesService,
    AdminOffersService,
    AdminProductsService,
    AdminRewardRulesService,
    AdminZonesService,
    FavouritesService,
    ImagesService,
    ImportsService,
    PlacesService,
    ProductPages,
    ProductsService,
    SearchService,
    SheetWorkers,
    StockService,
    VocabularyService,
  ],
  exports: [PlacesService, ProductPages],
})
export class CatalogueModule {}
