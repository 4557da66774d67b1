export * from './resolveQuery.ts';
export * from './spelling.ts';
export * from './words.ts';
