export type SignInReason = 'checkout' | 'favourites' | 'club' | 'expired';

export type AccountParams = {
  Account: undefined;
  SignIn: {reason?: SignInReason} | undefined;
  /** `completing` makes it the last step of signing in. */
  Profile: {completing?: boolean} | undefined;
  ResetPassword: {email?: string} | undefined;
  ChangePassword: undefined;
  Addresses: undefined;
  /** `deliverHere` makes the saved address the destination. */
  AddressForm: {addressId?: string; deliverHere?: boolean} | undefined;
  Legal: {page: 'privacy' | 'terms' | 'seller'};
  DeleteAccount: undefined;
};

/** The screens that close together once someone has signed in. */
export const SIGN_IN_ROUTES: (keyof AccountParams)[] = ['SignIn', 'ResetPassword', 'Profile'];
