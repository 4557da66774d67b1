export * from './distance.ts';
export * from './locatePostcode.ts';
