import {Body, Controller, Delete, Get, Patch} from '@nestjs/common';
import {type ProfileBody, profileBodySchema, type User, userSchema} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {ProfileService} from './profile.service.ts';

@Controller('me')
export class ProfileController {
  constructor(private readonly profile: ProfileService) {}

  @Get()
  @Endpoint('signedIn', userSchema)
  read(@CurrentCaller() caller: Caller): Promise<User> {
    return this.profile.read(caller);
  }

  @Patch()
  @Endpoint('signedIn', userSchema)
  update(
    @CurrentCaller() caller: Caller,
    @Body({schema: profileBodySchema}) body: ProfileBody,
  ): Promise<User> {
    return this.profile.update(caller, body);
  }

  @Delete()
  @Endpoint('signedIn')
  deleteAccount(@CurrentCaller() caller: Caller): Promise<void> {
    return this.profile.deleteAccount(caller);
  }
}
