import {formatMoney} from './money.ts';

/** Every error that shoppers can meet: its HTTP status and its English text. */
export const SHOP_ERRORS = {
  invalid_input: [400, 'Some of the data is missing or not valid'],
  no_session: [401, 'Sign in to continue'],
  forbidden: [403, 'This account may not do that'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  too_fast: [429, 'Too many attempts. Try again in a few minutes'],
  internal: [500, 'Something went wrong on our side'],
  unavailable: [503, 'The service is unavailable. Try again in a moment'],

  wrong_credentials: [401, 'Wrong e-mail or password'],
  identity_refused: [401, 'The sign-in could not be verified'],
  email_taken: [409, 'An account with this e-mail already exists'],
  privacy_required: [422, 'Accept the privacy notice to create an account'],
  provider_unavailable: [422, 'This way of signing in is not available'],
  wrong_password: [422, 'The current password is wrong'],
  wrong_reset_code: [422, 'The code is wrong or has expired'],
  open_orders: [422, 'An account with an open order cannot be deleted'],
  too_many_addresses: [422, 'Delete an address before adding another'],

  barcode_unknown: [404, 'Product not in catalogue'],
  favourites_full: [422, 'You can keep up to {qty} favourites. Remove one first'],

  cart_empty: [422, 'Your cart is empty'],
  cart_full: [422, 'A cart holds at most 100 different products'],
  product_unavailable: [422, 'No longer sold'],
  express_only: [422, 'Only available with express delivery'],
  out_of_stock: [409, 'Out of stock'],
  not_enough_stock: [409, 'Only {qty} available'],
  national_minimum: [422, 'Add {amount} more for national shipping'],

  coupon_invalid: [422, 'Invalid code'],
  coupon_expired: [422, 'Expired'],
  coupon_used: [422, 'Already used'],
  coupon_minimum: [422, 'Minimum {amount}'],

  slot_unavailable: [409, 'Slot no longer available'],
  total_changed: [409, 'The total has changed'],
  order_changed: [409, 'The order has already moved on'],
  payment_in_progress: [409, 'A payment for this order is still being confirmed'],
  idempotency_mismatch: [422, 'This Idempotency-Key was used for a different request'],
  mode_unavailable: [422, 'This delivery mode does not serve the address'],
  asap_unavailable: [422, 'The branch is closed for express delivery. Pick a slot'],
  change_too_small: [422, '"Change for" must be at least the total, {amount}'],
  card_unavailable: [422, 'Online card payment is not available'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof SHOP_ERRORS;

/** What a message's placeholders stand for, so that clients can word it in their language. */
export type ProblemFacts = {productId?: string; amountCents?: number; qty?: number};

export type Problem = {code: ErrorCode; message: string} & ProblemFacts;

export const problem = (code: ErrorCode, facts: ProblemFacts = {}): Problem => ({
  code,
  message: SHOP_ERRORS[code][1]
    .replace('{amount}', () => formatMoney(facts.amountCents ?? 0, 'en'))
    .replace('{qty}', () => String(facts.qty)),
  ...facts,
});
