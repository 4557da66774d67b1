import {Module} from '@nestjs/common';
import {CartController} from './cart.controller.ts';
import {CartService} from './cart.service.ts';
import {QuotesController} from './quotes.controller.ts';
import {QuotesService} from './quotes.service.ts';

@Module({controllers: [CartController, QuotesController], providers: [CartService, QuotesService]})
export class CartModule {}
