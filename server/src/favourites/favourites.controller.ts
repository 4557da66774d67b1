import {Controller, Delete, Get, Put, Query} from '@nestjs/common';
import {
  type FavouriteIds,
  favouriteIdsSchema,
  type Page,
  type Product,
  productPageSchema,
  type ShelfQuery,
  shelfQuerySchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {FavouritesService} from './favourites.service.ts';

@Controller('favourites')
export class FavouritesController {
  constructor(private readonly favourites: FavouritesService) {}

  @Get()
  @Endpoint('signedIn', productPageSchema)
  list(
    @CurrentCaller() caller: Caller,
    @Query({schema: shelfQuerySchema}) query: ShelfQuery,
  ): Promise<Page<Product>> {
    return this.favourites.list(caller, query);
  }

  @Get('ids')
  @Endpoint('signedIn', favouriteIdsSchema)
  async ids(@CurrentCaller() caller: Caller): Promise<FavouriteIds> {
    return {productIds: await this.favourites.productIds(caller.id)};
  }

  @Put(':productId')
  @Endpoint('signedIn')
  add(@CurrentCaller() caller: Caller, @IdParam('productId') productId: string): Promise<void> {
    return this.favourites.add(caller.id, productId);
  }

  @Delete(':productId')
  @Endpoint('signedIn')
  remove(@CurrentCaller() caller: Caller, @IdParam('productId') productId: string): Promise<void> {
    return this.favourites.remove(caller.id, productId);
  }
}
