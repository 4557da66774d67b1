export * from './faults.ts';
export * from './imports.ts';
