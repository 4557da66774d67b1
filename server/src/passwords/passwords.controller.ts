import {Body, Controller, Ip, Post} from '@nestjs/common';
import {
  type ChangePasswordBody,
  changePasswordBodySchema,
  type ForgotPasswordBody,
  forgotPasswordBodySchema,
  type ResetPasswordBody,
  resetPasswordBodySchema,
  type Session,
  sessionSchema,
} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {SignInLimits} from '../limits/signInLimits.service.ts';
import {PasswordsService} from './passwords.service.ts';

@Controller()
export class PasswordsController {
  constructor(
    private readonly passwords: PasswordsService,
    private readonly limits: SignInLimits,
  ) {}

  @Post('auth/password/forgot')
  @Endpoint('public')
  async forgot(
    @Body({schema: forgotPasswordBodySchema}) {email}: ForgotPasswordBody,
    @Ip() ip: string,
  ): Promise<void> {
    await this.limits.admitMail({email, ip});
    await this.passwords.mailCode(email);
  }

  @Post('auth/password/reset')
  @Endpoint('public', sessionSchema)
  reset(
    @Body({schema: resetPasswordBodySchema}) body: ResetPasswordBody,
    @Ip() ip: string,
  ): Promise<Session> {
    return this.limits.guess('code', {email: body.email, ip}, () => this.passwords.reset(body));
  }

  @Post('me/password')
  @Endpoint('signedIn')
  change(
    @CurrentCaller() caller: Caller,
    @Body({schema: changePasswordBodySchema}) body: ChangePasswordBody,
    @Ip() ip: string,
  ): Promise<void> {
    return this.limits.guess('password', {email: caller.email, ip}, () =>
      this.passwords.change(caller, body),
    );
  }
}
