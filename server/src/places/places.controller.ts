import {Controller, Get, Param} from '@nestjs/common';
import {
  type Branch,
  branchSchema,
  type Page,
  pageSchema,
  postcodeField,
  type PostcodeInfo,
  postcodeInfoSchema,
  type Zone,
  zoneSchema,
} from '@patli/domain/api';
import {Endpoint} from '../http/index.ts';
import {PlacesService} from './places.service.ts';

@Controller()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get('zones/:postcode')
  @Endpoint('public', zoneSchema)
  zone(@Param('postcode', {schema: postcodeField}) postcode: string): Promise<Zone> {
    return this.places.zoneOf(postcode);
  }

  @Get('postcodes/:postcode')
  @Endpoint('public', postcodeInfoSchema)
  postcode(@Param('postcode', {schema: postcodeField}) postcode: string): Promise<PostcodeInfo> {
    return this.places.describePostcode(postcode);
  }

  @Get('branches')
  @Endpoint('public', pageSchema(branchSchema))
  async branches(): Promise<Page<Branch>> {
    const items = await this.places.shopBranches();
    return {items, total: items.length, page: 1};
  }
}
