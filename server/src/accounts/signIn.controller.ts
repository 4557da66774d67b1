import {Body, Controller, Ip, Post} from '@nestjs/common';
import {
  type LoginBody,
  loginBodySchema,
  type RegisterBody,
  registerBodySchema,
  type Session,
  sessionSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {SignInLimits} from '../limits/signInLimits.service.ts';
import {SignInService} from './signIn.service.ts';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly signIn: SignInService,
    private readonly limits: SignInLimits,
  ) {}

  @Post('register')
  @Endpoint('public', sessionSchema, 201)
  async register(
    @Body({schema: registerBodySchema}) body: RegisterBody,
    @Ip() ip: string,
  ): Promise<Session> {
    await this.limits.admitAddress(ip);
    return this.signIn.register(body);
  }

  @Post('login')
  @Endpoint('public', sessionSchema)
  logIn(@Body({schema: loginBodySchema}) body: LoginBody, @Ip() ip: string): Promise<Session> {
    return this.limits.guess('password', {email: body.email, ip}, () => this.signIn.logIn(body));
  }

  @Post('logout')
  @Endpoint('signedIn')
  logOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.signIn.logOut(caller);
  }
}
