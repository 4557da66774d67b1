import {Controller, Get, Query} from '@nestjs/common';
import {
  type OffersPage,
  offersPageSchema,
  type OffersQuery,
  offersQuerySchema,
} from '@patli/domain/api';
import {ProductPages} from '../catalogue/productPages.service.ts';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {offersListing} from './offersListing.ts';

@Controller('offers')
export class OffersController {
  constructor(private readonly pages: ProductPages) {}

  @Get('active')
  @Endpoint('optional', offersPageSchema)
  async active(
    @CurrentCaller() caller: Caller | null,
    @Query({schema: offersQuerySchema}) query: OffersQuery,
  ): Promise<OffersPage> {
    const [page, nextChangeAt] = await this.pages.read(caller, query, context =>
      offersListing(context, query),
    );
    return {...page, nextChangeAt: nextChangeAt?.toISOString() ?? null};
  }
}
