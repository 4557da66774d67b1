import {Body, Controller, Delete, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type AdminZone,
  type AdminZoneQuery,
  adminZoneQuerySchema,
  adminZoneSchema,
  type ZoneInput,
  zoneInputSchema,
  type ZonePatch,
  zonePatchSchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {AdminZonesService} from './adminZones.service.ts';

@Controller('admin/zones')
export class AdminZonesController {
  constructor(private readonly zones: AdminZonesService) {}

  @Get()
  @Endpoint('operator', pageSchema(adminZoneSchema))
  list(@Query({schema: adminZoneQuerySchema}) query: AdminZoneQuery): Promise<Page<AdminZone>> {
    return this.zones.list(query);
  }

  @Get(':id')
  @Endpoint('operator', adminZoneSchema)
  get(@IdParam() id: string): Promise<AdminZone> {
    return this.zones.get(id);
  }

  @Post()
  @Endpoint('operator', adminZoneSchema, 201)
  create(
    @CurrentCaller() operator: Caller,
    @Body({schema: zoneInputSchema}) input: ZoneInput,
  ): Promise<AdminZone> {
    return this.zones.create(operator, input);
  }

  @Patch(':id')
  @Endpoint('operator', adminZoneSchema)
  update(
    @CurrentCaller() operator: Caller,
    @IdParam() id: string,
    @Body({schema: zonePatchSchema}) patch: ZonePatch,
  ): Promise<AdminZone> {
    return this.zones.update(operator, id, patch);
  }

  @Delete(':id')
  @Endpoint('operator')
  remove(@CurrentCaller() operator: Caller, @IdParam() id: string): Promise<void> {
    return this.zones.remove(operator, id);
  }
}
