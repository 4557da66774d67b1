import {Body, Controller, Post} from '@nestjs/common';
import {
  type LoginBody,
  loginBodySchema,
  type RegisterBody,
  registerBodySchema,
  type Session,
  sessionSchema,
} from '@patli/domain/api';
import {Endpoint} from '../http/index.ts';
import {SignInService} from './signIn.service.ts';

@Controller('auth')
export class SignInController {
  constructor(private readonly signIn: SignInService) {}

  @Post('register')
  @Endpoint('public', sessionSchema, 201)
  register(@Body({schema: registerBodySchema}) body: RegisterBody): Promise<Session> {
    return this.signIn.register(body);
  }

  @Post('login')
  @Endpoint('public', sessionSchema)
  logIn(@Body({schema: loginBodySchema}) body: LoginBody): Promise<Session> {
    return this.signIn.logIn(body);
  }
}
