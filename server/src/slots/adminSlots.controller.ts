import {Body, Controller, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type AdminSlot,
  adminSlotSchema,
  type AdminSlotsQuery,
  adminSlotsQuerySchema,
  type Page,
  pageSchema,
  type SlotBody,
  slotBodySchema,
  type SlotPatch,
  slotPatchSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {AdminSlotsService} from './adminSlots.service.ts';

@Controller('admin/slots')
export class AdminSlotsController {
  constructor(private readonly slots: AdminSlotsService) {}

  @Get()
  @Endpoint('operator', pageSchema(adminSlotSchema))
  list(@Query({schema: adminSlotsQuerySchema}) query: AdminSlotsQuery): Promise<Page<AdminSlot>> {
    return this.slots.list(query);
  }

  @Get(':id')
  @Endpoint('operator', adminSlotSchema)
  get(@IdParam() id: string): Promise<AdminSlot> {
    return this.slots.get(id);
  }

  @Post()
  @Endpoint('operator', adminSlotSchema, 201)
  create(
    @CurrentCaller() operator: Caller,
    @Body({schema: slotBodySchema}) body: SlotBody,
  ): Promise<AdminSlot> {
    return this.slots.create(operator, body);
  }

  @Patch(':id')
  @Endpoint('operator', adminSlotSchema)
  update(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: slotPatchSchema}) patch: SlotPatch,
  ): Promise<AdminSlot> {
    return this.slots.update(operator, id, patch);
  }
}
