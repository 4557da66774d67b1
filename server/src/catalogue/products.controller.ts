import {Controller, Get, Param, Query} from '@nestjs/common';
import {
  type Facets,
  type FacetsQuery,
  facetsQuerySchema,
  facetsSchema,
  type Page,
  type PostcodeQuery,
  postcodeQuerySchema,
  type Product,
  productPageSchema,
  productSchema,
  type SearchPage,
  searchPageSchema,
  type SearchQuery,
  searchQuerySchema,
  type ShelfQuery,
  shelfQuerySchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {SearchService} from '../search/search.service.ts';
import {ProductsService} from './products.service.ts';

@Controller('products')
export class ProductsController {
  constructor(
    private readonly products: ProductsService,
    private readonly search: SearchService,
  ) {}

  @Get()
  @Endpoint('optional', searchPageSchema)
  list(
    @CurrentCaller() caller: Caller | null,
    @Query({schema: searchQuerySchema}) query: SearchQuery,
  ): Promise<SearchPage> {
    return this.search.search(caller, query);
  }

  @Get('facets')
  @Endpoint('public', facetsSchema)
  facets(@Query({schema: facetsQuerySchema}) {category}: FacetsQuery): Promise<Facets> {
    return this.search.facets(category);
  }

  @Get('barcode/:code')
  @Endpoint('optional', productSchema)
  byBarcode(
    @CurrentCaller() caller: Caller | null,
    @Param('code') code: string,
    @Query({schema: postcodeQuerySchema}) {postcode}: PostcodeQuery,
  ): Promise<Product> {
    return this.products.byBarcode(caller, code, postcode);
  }

  @Get(':id')
  @Endpoint('optional', productSchema)
  byId(
    @CurrentCaller() caller: Caller | null,
    @IdParam() id: string,
    @Query({schema: postcodeQuerySchema}) {postcode}: PostcodeQuery,
  ): Promise<Product> {
    return this.products.byId(caller, id, postcode);
  }

  @Get(':id/equivalents')
  @Endpoint('optional', productPageSchema)
  equivalents(
    @CurrentCaller() caller: Caller | null,
    @IdParam() id: string,
    @Query({schema: shelfQuerySchema}) query: ShelfQuery,
  ): Promise<Page<Product>> {
    return this.products.equivalents(caller, id, query);
  }
}
