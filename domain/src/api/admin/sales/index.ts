export * from './coupons.ts';
export * from './orders.ts';
export * from './slots.ts';
export * from './today.ts';
