import {Controller, Get, Param, Query} from '@nestjs/common';
import {
  type Branch,
  branchSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  pageSchema,
  postcodeField,
  type PostcodeInfo,
  postcodeInfoSchema,
  type Zone,
  zoneSchema,
} from '@patli/domain/api';
import {Endpoint, toSinglePage} from '../http/index.ts';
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
  async listBranches(@Query({schema: pageQuerySchema}) {page}: PageQuery): Promise<Page<Branch>> {
    return toSinglePage(await this.places.shopBranches(), page);
  }
}
