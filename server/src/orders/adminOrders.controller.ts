import {Body, Controller, Get, Post, Put, Query} from '@nestjs/common';
import {
  type AdminOrder,
  adminOrderSchema,
  type AdminOrdersQuery,
  adminOrdersQuerySchema,
  type AdvanceBody,
  advanceBodySchema,
  type AdvanceReply,
  advanceReplySchema,
  type OrderStatusBody,
  orderStatusBodySchema,
  type Page,
  pageSchema,
  type Tracking,
  trackingSchema,
} from '@patli/domain/api';
import {Clock} from '../clock.ts';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {RefundsService} from '../payments/refunds.service.ts';
import {FulfilmentService} from './fulfilment.service.ts';
import {OrderQueueService} from './orderQueue.service.ts';
import {OrdersService} from './orders.service.ts';
import {toAdminOrder} from './orderViews.ts';

@Controller('admin/orders')
export class AdminOrdersController {
  constructor(
    private readonly queue: OrderQueueService,
    private readonly orders: OrdersService,
    private readonly fulfilment: FulfilmentService,
    private readonly refunds: RefundsService,
    private readonly clock: Clock,
  ) {}

  @Get()
  @Endpoint('operator', pageSchema(adminOrderSchema))
  list(
    @Query({schema: adminOrdersQuerySchema}) query: AdminOrdersQuery,
  ): Promise<Page<AdminOrder>> {
    return this.queue.list(query);
  }

  @Get(':id')
  @Endpoint('operator', adminOrderSchema)
  async get(@IdParam() id: string): Promise<AdminOrder> {
    return toAdminOrder(await this.orders.get({id}), this.clock.now());
  }

  @Post(':id/status')
  @Endpoint('operator', adminOrderSchema)
  async setStatus(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: orderStatusBodySchema}) body: OrderStatusBody,
  ): Promise<AdminOrder> {
    return toAdminOrder(await this.fulfilment.setStatus(operator, id, body), this.clock.now());
  }

  @Post('advance')
  @Endpoint('operator', advanceReplySchema)
  advance(
    @CurrentCaller() operator: Caller,
    @Body({schema: advanceBodySchema}) body: AdvanceBody,
  ): Promise<AdvanceReply> {
    return this.fulfilment.advance(operator, body);
  }

  @Put(':id/tracking')
  @Endpoint('operator', adminOrderSchema)
  async setTracking(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: trackingSchema}) body: Tracking,
  ): Promise<AdminOrder> {
    return toAdminOrder(await this.fulfilment.setTracking(operator, id, body), this.clock.now());
  }

  @Post(':id/retry-refund')
  @Endpoint('operator', adminOrderSchema)
  async retryRefund(@IdParam() id: string): Promise<AdminOrder> {
    await this.refunds.retryNow(await this.orders.get({id}));
    return this.get(id);
  }
}
