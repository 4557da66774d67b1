import {Module} from '@nestjs/common';
import {CatalogueModule} from '../catalogue/catalogue.module.ts';
import {JobsModule} from '../jobs/jobs.module.ts';
import {AdminSlotsController} from './adminSlots.controller.ts';
import {AdminSlotsService} from './adminSlots.service.ts';
import {SlotsController} from './slots.controller.ts';
import {SlotsService} from './slots.service.ts';

@Module({
  imports: [CatalogueModule, JobsModule],
  controllers: [AdminSlotsController, SlotsController],
  providers: [AdminSlotsService, SlotsService],
})
export class SlotsModule {}
