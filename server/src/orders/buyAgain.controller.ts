import {Controller, Get, Query} from '@nestjs/common';
import {
  type Page,
  type Product,
  productPageSchema,
  type ShelfQuery,
  shelfQuerySchema,
} from '@patli/domain/api';
import {ProductPages} from '../catalogue/productPages.service.ts';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {buyAgainListing} from './buyAgainListing.ts';

@Controller('buy-again')
export class BuyAgainController {
  constructor(private readonly pages: ProductPages) {}

  @Get()
  @Endpoint('signedIn', productPageSchema)
  async list(
    @CurrentCaller() caller: Caller,
    @Query({schema: shelfQuerySchema}) query: ShelfQuery,
  ): Promise<Page<Product>> {
    const [{items, total, page}] = await this.pages.read(caller, query, context =>
      buyAgainListing(context, caller.id),
    );
    return {items, total, page};
  }
}
