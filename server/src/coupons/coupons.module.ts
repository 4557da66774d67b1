import {Module} from '@nestjs/common';
import {CouponsController} from './coupons.controller.ts';
import {CouponsService} from './coupons.service.ts';

@Module({controllers: [CouponsController], providers: [CouponsService]})
export class CouponsModule {}
