import {Module} from '@nestjs/common';
import {AddressesController} from '../addresses/addresses.controller.ts';
import {AddressesService} from '../addresses/addresses.service.ts';
import {AppleTokensService} from '../identity/appleTokens.service.ts';
import {IdentityController} from '../identity/identity.controller.ts';
import {IdentityService} from '../identity/identity.service.ts';
import {SignInLimits} from '../limits/signInLimits.service.ts';
import {PasswordsController} from '../passwords/passwords.controller.ts';
import {PasswordsService} from '../passwords/passwords.service.ts';
import {PushTokensController} from '../sessions/pushTokens.controller.ts';
import {CredentialsService} from './credentials.service.ts';
import {HousekeepingService} from './housekeeping.service.ts';
import {ProfileController} from './profile.controller.ts';
import {ProfileService} from './profile.service.ts';
import {SignInController} from './signIn.controller.ts';
import {SignInService} from './signIn.service.ts';

@Module({
  controllers: [
    AddressesController,
    IdentityController,
    PasswordsController,
    ProfileController,
    PushTokensController,
    SignInController,
  ],
  providers: [
    AddressesService,
    AppleTokensService,
    CredentialsService,
    HousekeepingService,
    IdentityService,
    PasswordsService,
    ProfileService,
    SignInLimits,
    SignInService,
  ],
})
export class AccountsModule {}
