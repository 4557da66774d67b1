import {Body, Controller, Get, Post, Query} from '@nestjs/common';
import {
  type Order,
  type OrderBody,
  orderBodySchema,
  orderPageSchema,
  orderSchema,
  type OrdersQuery,
  ordersQuerySchema,
  type Page,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {attemptOf, IdempotencyKey, Idempotent} from './idempotency.ts';
import {OrdersService} from './orders.service.ts';
import {toOrder} from './orderViews.ts';
import {PlacementService} from './placement.service.ts';

@Controller('orders')
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly placement: PlacementService,
  ) {}

  @Post()
  @Endpoint('signedIn', orderSchema, 201)
  @Idempotent()
  async place(
    @CurrentCaller() {id: userId}: Caller,
    @IdempotencyKey() key: string,
    @Body({schema: orderBodySchema}) body: OrderBody,
  ): Promise<Order> {
    return toOrder(await this.placement.place({userId, attempt: attemptOf(key, body), body}));
  }

  @Get()
  @Endpoint('signedIn', orderPageSchema)
  async list(
    @CurrentCaller() caller: Caller,
    @Query({schema: ordersQuerySchema}) query: OrdersQuery,
  ): Promise<Page<Order>> {
    const page = await this.orders.list(caller.id, query);
    return {...page, items: page.items.map(toOrder)};
  }

  @Get(':id')
  @Endpoint('signedIn', orderSchema)
  async get(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Order> {
    return toOrder(await this.orders.get({id, ownerId: caller.id}));
  }

  @Post(':id/cancel')
  @Endpoint('signedIn', orderSchema)
  async cancel(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<Order> {
    return toOrder(await this.orders.cancel({id, ownerId: caller.id}));
  }
}
