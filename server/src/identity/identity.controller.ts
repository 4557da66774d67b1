import {Body, Controller, Ip, Post} from '@nestjs/common';
import {
  type IdentityBody,
  identityBodySchema,
  type Session,
  sessionSchema,
} from '@patli/domain/api';
import {Endpoint} from '../http/index.ts';
import {SignInLimits} from '../limits/signInLimits.service.ts';
import {IdentityService} from './identity.service.ts';

@Controller('auth')
export class IdentityController {
  constructor(
    private readonly identity: IdentityService,
    private readonly limits: SignInLimits,
  ) {}

  @Post('apple')
  @Endpoint('public', sessionSchema)
  async apple(
    @Body({schema: identityBodySchema}) body: IdentityBody,
    @Ip() ip: string,
  ): Promise<Session> {
    await this.limits.admitAddress(ip);
    return this.identity.signIn('apple', body);
  }

  @Post('google')
  @Endpoint('public', sessionSchema)
  async google(
    @Body({schema: identityBodySchema}) body: IdentityBody,
    @Ip() ip: string,
  ): Promise<Session> {
    await this.limits.admitAddress(ip);
    return this.identity.signIn('google', body);
  }
}
