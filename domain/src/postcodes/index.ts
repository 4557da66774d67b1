export * from './distance.ts';
export * from './locatePostcode.ts';
export {MEXICAN_STATES, type MexicanState} from './states.ts';
