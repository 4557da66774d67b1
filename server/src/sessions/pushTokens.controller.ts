import {Body, Controller, Post} from '@nestjs/common';
import {type PushTokenBody, pushTokenBodySchema} from '@patli/domain/api';
import {type Caller, CurrentCaller, Endpoint} from '../http/index.ts';
import {SessionsService} from './sessions.service.ts';

@Controller('push-tokens')
export class PushTokensController {
  constructor(private readonly sessions: SessionsService) {}

  @Post()
  @Endpoint('signedIn')
  register(
    @CurrentCaller() caller: Caller,
    @Body({schema: pushTokenBodySchema}) body: PushTokenBody,
  ): Promise<void> {
    return this.sessions.attachPushToken(caller, body);
  }
}
