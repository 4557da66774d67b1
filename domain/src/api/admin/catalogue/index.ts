export * from './branches.ts';
export * from './images.ts';
export * from './offers.ts';
export * from './products.ts';
export * from './rewardRules.ts';
export * from './stock.ts';
export * from './zones.ts';
