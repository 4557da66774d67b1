import {Body, Controller, Delete, Get, Post, Put} from '@nestjs/common';
import {
  type Cart,
  type CartBody,
  cartBodySchema,
  cartSchema,
  type LineBody,
  lineBodySchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {CartService} from './cart.service.ts';

@Controller('cart')
export class CartController {
  constructor(private readonly cart: CartService) {}

  @Get()
  @Endpoint('signedIn', cartSchema)
  read(@CurrentCaller() caller: Caller): Promise<Cart> {
    return this.cart.read(caller);
  }

  @Put()
  @Endpoint('signedIn', cartSchema)
  replace(
    @CurrentCaller() caller: Caller,
    @Body({schema: cartBodySchema}) {lines}: CartBody,
  ): Promise<Cart> {
    return this.cart.replace(caller, lines);
  }

  @Post('merge')
  @Endpoint('signedIn', cartSchema)
  merge(
    @CurrentCaller() caller: Caller,
    @Body({schema: cartBodySchema}) {lines}: CartBody,
  ): Promise<Cart> {
    return this.cart.merge(caller, lines);
  }

  @Put('lines/:productId')
  @Endpoint('signedIn', cartSchema)
  setLine(
    @CurrentCaller() caller: Caller,
    @IdParam('productId') productId: string,
    @Body({schema: lineBodySchema}) {qty}: LineBody,
  ): Promise<Cart> {
    return this.cart.setLine(caller, {productId, qty});
  }

  @Delete('lines/:productId')
  @Endpoint('signedIn', cartSchema)
  removeLine(
    @CurrentCaller() caller: Caller,
    @IdParam('productId') productId: string,
  ): Promise<Cart> {
    return this.cart.removeLine(caller, productId);
  }
}
