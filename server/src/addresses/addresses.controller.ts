import {Body, Controller, Delete, Get, Patch, Post} from '@nestjs/common';
import {
  type Address,
  type AddressBody,
  addressBodySchema,
  type AddressPatch,
  addressPatchSchema,
  addressSchema,
  type Page,
  pageSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint, IdParam} from '../http/index.ts';
import {AddressesService} from './addresses.service.ts';

@Controller('addresses')
export class AddressesController {
  constructor(private readonly addresses: AddressesService) {}

  @Get()
  @Endpoint('signedIn', pageSchema(addressSchema))
  list(@CurrentCaller() caller: Caller): Promise<Page<Address>> {
    return this.addresses.list(caller);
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
