import {Body, Controller, Post} from '@nestjs/common';
import {
  type CouponCheckBody,
  couponCheckBodySchema,
  type Quote,
  type QuoteBody,
  quoteBodySchema,
  quoteSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {QuotesService} from './quotes.service.ts';

@Controller()
export class QuotesController {
  constructor(private readonly quotes: QuotesService) {}

  @Post('cart/quote')
  @Endpoint('optional', quoteSchema)
  quote(
    @CurrentCaller() caller: Caller | null,
    @Body({schema: quoteBodySchema}) body: QuoteBody,
  ): Promise<Quote> {
    return this.quotes.quote(caller, body);
  }

  @Post('coupons/validate')
  @Endpoint('optional', quoteSchema)
  checkCoupon(
    @CurrentCaller() caller: Caller | null,
    @Body({schema: couponCheckBodySchema}) body: CouponCheckBody,
  ): Promise<Quote> {
    return this.quotes.checkCoupon(caller, body);
  }
}
