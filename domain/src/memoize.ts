const MAX_CACHE_SIZE = 1000;

/** Caches a pure function's results by its arguments. The cache is emptied when it is full. */
export const memoize = <Args extends (string | number)[], Result>(
  compute: (...args: Args) => Result,
): ((...args: Args) => Result) => {
  const cache = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (cache.has(key)) return cache.get(key)!;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(...args);
    cache.set(key, result);
    return result;
  };
};
