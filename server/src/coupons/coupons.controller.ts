import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type Coupon,
  type CouponBody,
  couponBodySchema,
  type CouponPatch,
  couponPatchSchema,
  couponSchema,
  type CouponsQuery,
  couponsQuerySchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {CouponsService} from './coupons.service.ts';

@Controller('admin/coupons')
export class CouponsController {
  constructor(private readonly coupons: CouponsService) {}

  @Get()
  @Endpoint('operator', pageSchema(couponSchema))
  list(@Query({schema: couponsQuerySchema}) query: CouponsQuery): Promise<Page<Coupon>> {
    return this.coupons.list(query);
  }

  @Get(':id')
  @Endpoint('operator', couponSchema)
  get(@IdParam() id: string): Promise<Coupon> {
    return this.coupons.get(id);
  }

  @Post()
  @Endpoint('operator', couponSchema, 201)
  create(
    @CurrentCaller() operator: Caller,
    @Body({schema: couponBodySchema}) body: CouponBody,
  ): Promise<Coupon> {
    return this.coupons.create(operator, body);
  }

  @Patch(':id')
  @Endpoint('operator', couponSchema)
  update(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: couponPatchSchema}) patch: CouponPatch,
  ): Promise<Coupon> {
    return this.coupons.update(operator, id, patch);
  }
}
