import {Module} from '@nestjs/common';
import {CartModule} from '../cart/cart.module.ts';
import {CouponsModule} from '../coupons/coupons.module.ts';
import {MembershipModule} from '../membership/membership.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {SlotsModule} from '../slots/slots.module.ts';

@Module({imports: [CartModule, CouponsModule, MembershipModule, NotificationsModule, SlotsModule]})
export class OrdersModule {}
