import {Module} from '@nestjs/common';
import {SignInController} from './signIn.controller.ts';
import {SignInService} from './signIn.service.ts';

@Module({controllers: [SignInController], providers: [SignInService]})
export class AccountsModule {}
