import type {AccountParams} from '../../features/navigation/params/account';
import type {Screens} from '../../features/navigation/routes';
import {AccountScreen} from '../../screens/account/AccountScreen';
import {ChangePasswordScreen} from '../../screens/account/ChangePasswordScreen';
import {DeleteAccountScreen} from '../../screens/account/DeleteAccountScreen';
import {LegalScreen} from '../../screens/account/LegalScreen';
import {AddressFormScreen} from '../../screens/addresses/AddressFormScreen';
import {AddressesScreen} from '../../screens/addresses/AddressesScreen';
import {ProfileScreen} from '../../screens/auth/ProfileScreen';
import {ResetPasswordScreen} from '../../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../../screens/auth/SignInScreen';

export const accountScreens: Screens<AccountParams> = {
  Account: AccountScreen,
  SignIn: SignInScreen,
  Profile: ProfileScreen,
  ResetPassword: ResetPasswordScreen,
  ChangePassword: ChangePasswordScreen,
  Addresses: AddressesScreen,
  AddressForm: AddressFormScreen,
  Legal: LegalScreen,
  DeleteAccount: DeleteAccountScreen,
};
