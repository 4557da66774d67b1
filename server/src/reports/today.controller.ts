import {Controller, Get, Query} from '@nestjs/common';
import {type Today, type TodayQuery, todayQuerySchema, todaySchema} from '@patli/domain/api';
import {Endpoint} from '../http/index.ts';
import {TodayService} from './today.service.ts';

@Controller('admin/today')
export class TodayController {
  constructor(private readonly today: TodayService) {}

  @Get()
  @Endpoint('operator', todaySchema)
  report(@Query({schema: todayQuerySchema}) query: TodayQuery): Promise<Today> {
    return this.today.report(query);
  }
}
