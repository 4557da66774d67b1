import {Module} from '@nestjs/common';
import {JobsModule} from '../jobs/jobs.module.ts';
import {NotificationsService} from './notifications.service.ts';
import {OrdersGateway} from './orders.gateway.ts';

@Module({
  imports: [JobsModule],
  providers: [NotificationsService, OrdersGateway],
  exports: [NotificationsService, OrdersGateway],
})
export class NotificationsModule {}
