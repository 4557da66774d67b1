import {Body, Controller, Delete, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type AdminOffer,
  type AdminOfferQuery,
  adminOfferQuerySchema,
  adminOfferSchema,
  type CopyWeek,
  type CopyWeekResult,
  copyWeekResultSchema,
  copyWeekSchema,
  type OfferInput,
  offerInputSchema,
  type OfferPatch,
  offerPatchSchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {AdminOffersService} from './adminOffers.service.ts';

@Controller('admin/offers')
export class AdminOffersController {
  constructor(private readonly offers: AdminOffersService) {}

  @Get()
  @Endpoint('operator', pageSchema(adminOfferSchema))
  list(@Query({schema: adminOfferQuerySchema}) query: AdminOfferQuery): Promise<Page<AdminOffer>> {
    return this.offers.list(query);
  }

  @Get(':id')
  @Endpoint('operator', adminOfferSchema)
  get(@IdParam() id: string): Promise<AdminOffer> {
    return this.offers.get(id);
  }

  @Post()
  @Endpoint('operator', adminOfferSchema, 201)
  create(
    @CurrentCaller() operator: Caller,
    @Body({schema: offerInputSchema}) input: OfferInput,
  ): Promise<AdminOffer> {
    return this.offers.create(operator, input);
  }

  @Patch(':id')
  @Endpoint('operator', adminOfferSchema)
  update(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: offerPatchSchema}) patch: OfferPatch,
  ): Promise<AdminOffer> {
    return this.offers.update(operator, id, patch);
  }

  @Delete(':id')
  @Endpoint('operator')
  remove(@CurrentCaller() operator: Caller, @IdParam() id: string): Promise<void> {
    return this.offers.remove(operator, id);
  }

  @Post('copy-week')
  @Endpoint('operator', copyWeekResultSchema)
  copyWeek(
    @CurrentCaller() operator: Caller,
    @Body({schema: copyWeekSchema}) weeks: CopyWeek,
  ): Promise<CopyWeekResult> {
    return this.offers.copyWeek(operator, weeks);
  }
}
