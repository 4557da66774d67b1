import {Module} from '@nestjs/common';
import {AccountEvents} from '../accounts/accountEvents.service.ts';
import {CartModule} from '../cart/cart.module.ts';
import {CatalogueModule} from '../catalogue/catalogue.module.ts';
import {CouponsModule} from '../coupons/coupons.module.ts';
import {JobsModule} from '../jobs/jobs.module.ts';
import {MembershipModule} from '../membership/membership.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {ChargesService} from '../payments/charges.service.ts';
import {PaymentsController} from '../payments/payments.controller.ts';
import {PaymentsService} from '../payments/payments.service.ts';
import {RefundsService} from '../payments/refunds.service.ts';
import {ReportsModule} from '../reports/reports.module.ts';
import {SlotsModule} from '../slots/slots.module.ts';
import {AdminOrdersController} from './adminOrders.controller.ts';
import {anonymiseOrders} from './anonymiseOrders.ts';
import {BuyAgainController} from './buyAgain.controller.ts';
import {FulfilmentService} from './fulfilment.service.ts';
import {OrderFlowService} from './orderFlow.service.ts';
import {OrderQueueService} from './orderQueue.service.ts';
import {OrdersController} from './orders.controller.ts';
import {OrdersService} from './orders.service.ts';
import {PlacementService} from './placement.service.ts';

@Module({
  imports: [
    CartModule,
    CatalogueModule,
    CouponsModule,
    JobsModule,
    MembershipModule,
    NotificationsModule,
    ReportsModule,
    SlotsModule,
  ],
  controllers: [AdminOrdersController, BuyAgainController, OrdersController, PaymentsController],
  providers: [
    ChargesService,
    FulfilmentService,
    OrderFlowService,
    OrderQueueService,
    OrdersService,
    PaymentsService,
    PlacementService,
    RefundsService,
  ],
})
export class OrdersModule {
  constructor(accounts: AccountEvents) {
    accounts.onDeleting(anonymiseOrders);
  }
}
