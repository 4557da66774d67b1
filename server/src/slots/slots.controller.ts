import {Controller, Delete, Get, Post, Query} from '@nestjs/common';
import {
  holdSchema,
  type SlotHold,
  type SlotsPage,
  slotsPageSchema,
  type SlotsQuery,
  slotsQuerySchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {SlotsService} from './slots.service.ts';

@Controller('slots')
export class SlotsController {
  constructor(private readonly slots: SlotsService) {}

  @Get()
  @Endpoint('optional', slotsPageSchema)
  list(
    @CurrentCaller() caller: Caller | null,
    @Query({schema: slotsQuerySchema}) query: SlotsQuery,
  ): Promise<SlotsPage> {
    return this.slots.list(caller, query);
  }

  @Post(':id/book')
  @Endpoint('signedIn', holdSchema)
  book(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<SlotHold> {
    return this.slots.book(caller, id);
  }

  @Delete('hold')
  @Endpoint('signedIn')
  dropHold(@CurrentCaller() caller: Caller): Promise<void> {
    return this.slots.dropHold(caller);
  }
}
