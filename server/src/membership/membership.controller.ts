import {Controller, Delete, Get, Post, Query} from '@nestjs/common';
import {
  type Membership,
  membershipSchema,
  type PostcodeQuery,
  postcodeQuerySchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {MembershipService} from './membership.service.ts';

@Controller('membership')
export class MembershipController {
  constructor(private readonly membership: MembershipService) {}

  @Get()
  @Endpoint('signedIn', membershipSchema)
  read(
    @CurrentCaller() caller: Caller,
    @Query({schema: postcodeQuerySchema}) {postcode}: PostcodeQuery,
  ): Promise<Membership> {
    return this.membership.read(caller, postcode);
  }

  @Post()
  @Endpoint('signedIn', membershipSchema)
  async join(@CurrentCaller() caller: Caller): Promise<Membership> {
    await this.membership.join(caller);
    return this.membership.read(caller);
  }

  @Delete()
  @Endpoint('signedIn', membershipSchema)
  async leave(@CurrentCaller() caller: Caller): Promise<Membership> {
    await this.membership.leave(caller);
    return this.membership.read(caller);
  }
}
