import DataLoader from 'dataloader';

/**
 * Keys requested in one event loop iteration share one call of `loadBatch`, which returns a value
 * for each key, in order. Nothing is cached, and a batch is read after its last key is requested.
 */
export const createBatchLoader = <Key, Value>(
  loadBatch: DataLoader.BatchLoadFn<Key, Value>,
): DataLoader<Key, Value> =>
  new DataLoader(loadBatch, {cache: false, batchScheduleFn: setImmediate});
