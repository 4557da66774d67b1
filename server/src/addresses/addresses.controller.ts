import {Body, Controller, Delete, Get, Patch, Post, Query} from '@nestjs/common';
import {
  type Address,
  type AddressBody,
  addressBodySchema,
  type AddressPatch,
  addressPatchSchema,
  addressSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam, toSinglePage} from '../http/index.ts';
import {AddressesService} from './addresses.service.ts';

@Controller('addresses')
export class AddressesController {
  constructor(private readonly addresses: AddressesService) {}

  @Get()
  @Endpoint('signedIn', pageSchema(addressSchema))
  async list(
    @CurrentCaller() caller: Caller,
    @Query({schema: pageQuerySchema}) {page}: PageQuery,
  ): Promise<Page<Address>> {
    return toSinglePage(await this.addresses.list(caller), page);
  }

  @Post()
  @Endpoint('signedIn', addressSchema, 201)
  create(
    @CurrentCaller() caller: Caller,
    @Body({schema: addressBodySchema}) body: AddressBody,
  ): Promise<Address> {
    return this.addresses.create(caller, body);
  }

  @Patch(':id')
  @Endpoint('signedIn', addressSchema)
  update(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({schema: addressPatchSchema}) body: AddressPatch,
  ): Promise<Address> {
    return this.addresses.update(caller, id, body);
  }

  @Delete(':id')
  @Endpoint('signedIn')
  remove(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.addresses.remove(caller, id);
  }
}
