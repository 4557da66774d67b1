import {Injectable} from '@nestjs/common';
import type {CouponCheckBody, Quote, QuoteBody} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {Database, statement} from '../database/database.service.ts';
import {ApiError, type Caller} from '../http/index.ts';
import {type PricingFacts, pricingSql, pricingValues, toQuote} from './pricingSql.ts';

const PRICING = statement<PricingFacts>(pricingSql('$5'));

@Injectable()
export class QuotesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async quote(caller: Caller | null, body: QuoteBody): Promise<Quote> {
    const request = {cart: body, userId: caller?.id ?? null, now: this.clock.now()};
    const [facts] = await this.database.query(PRICING, [...pricingValues(request), body.postcode]);
    return toQuote(facts!, request);
  }

  /** The quote, provided that the code is good for it. */
  async checkCoupon(caller: Caller | null, {code, ...cart}: CouponCheckBody): Promise<Quote> {
    if (!code) throw new ApiError('coupon_invalid');
    const quote = await this.quote(caller, {...cart, couponCode: code});
    if (quote.couponError) throw ApiError.from(quote.couponError);
    return quote;
  }
}
