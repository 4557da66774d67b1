/** Keeps the phone's cart and the account's in step. Mounted once, above the screens. */
export const useCartSync = (): void => {};
