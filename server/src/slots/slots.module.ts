import {Module} from '@nestjs/common';
import {JobsModule} from '../jobs/jobs.module.ts';
import {PlacesService} from '../places/places.service.ts';
import {AdminSlotsController} from './adminSlots.controller.ts';
import {AdminSlotsService} from './adminSlots.service.ts';
import {SlotsController} from './slots.controller.ts';
import {SlotsService} from './slots.service.ts';

@Module({
  imports: [JobsModule],
  controllers: [AdminSlotsController, SlotsController],
  providers: [AdminSlotsService, PlacesService, SlotsService],
})
export class SlotsModule {}
