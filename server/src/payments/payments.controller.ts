import {Body, Controller, Post} from '@nestjs/common';
import {
  type Order,
  orderSchema,
  type PayBody,
  payBodySchema,
  type PaymentMethodBody,
  paymentMethodBodySchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {attemptOf, IdempotencyKey, Idempotent} from '../orders/idempotency.ts';
import {toOrder} from '../orders/orderViews.ts';
import {PaymentsService} from './payments.service.ts';

@Controller('orders/:id')
export class PaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Post('pay')
  @Endpoint('signedIn', orderSchema)
  @Idempotent()
  async pay(
    @CurrentCaller() {id: ownerId}: Caller,
    @IdParam() id: string,
    @IdempotencyKey() key: string,
    @Body({schema: payBodySchema}) body: PayBody,
  ): Promise<Order> {
    return toOrder(await this.payments.pay({id, ownerId}, attemptOf(key, body), body.cardToken));
  }

  @Post('payment-method')
  @Endpoint('signedIn', orderSchema)
  async payOnDelivery(
    @CurrentCaller() {id: ownerId}: Caller,
    @IdParam() id: string,
    @Body({schema: paymentMethodBodySchema}) body: PaymentMethodBody,
  ): Promise<Order> {
    return toOrder(await this.payments.payOnDelivery({id, ownerId}, body));
  }

  @Post('abandon-payment')
  @Endpoint('signedIn', orderSchema)
  async abandon(@CurrentCaller() {id: ownerId}: Caller, @IdParam() id: string): Promise<Order> {
    return toOrder(await this.payments.abandon({id, ownerId}));
  }
}
