import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Unsubscribe} from '../../shared/native/deviceServices';
import {type RootState, stateRestored, store} from './store';

type SliceName = keyof RootState;

/** Raising it needs a migration in `readSlice`. A new top-level field needs neither. */
const STORAGE_VERSION = 1;
const DEFAULTS = store.getState();
const SLICES = Object.keys(DEFAULTS) as SliceName[];

// A key for each slice, so that a damaged one costs no other.
const keyOf = (name: SliceName): string => `patli.${name}`;

let saved = DEFAULTS;
let lastWrite = Promise.resolve();

const readSlice = async (name: SliceName): Promise<object> => {
  try {
    const entry = JSON.parse((await AsyncStorage.getItem(keyOf(name))) ?? '{}');
    return entry.version === STORAGE_VERSION ? {...DEFAULTS[name], ...entry.state} : DEFAULTS[name];
  } catch {
    return DEFAULTS[name];
  }
};

export const restoreStore = async (): Promise<void> => {
  const entries = await Promise.all(SLICES.map(async name => [name, await readSlice(name)]));
  store.dispatch(stateRestored(Object.fromEntries(entries)));
  saved = store.getState();
};

const writeChanges = async (): Promise<void> => {
  const state = store.getState();
  const entries = SLICES.filter(name => state[name] !== saved[name]).map(name => [
    keyOf(name),
    JSON.stringify({version: STORAGE_VERSION, state: state[name]}),
  ]);
  if (entries.length > 0) await AsyncStorage.setMany(Object.fromEntries(entries));
  saved = state;
};

/** Resolves once the present state is on the phone, and rejects if it could not be written. */
export const flushStore = (): Promise<void> => {
  lastWrite = lastWrite.then(writeChanges, writeChanges);
  return lastWrite;
};

export const keepSavingStore = (onFailure: () => void): Unsubscribe =>
  store.subscribe(() => void flushStore().catch(onFailure));
