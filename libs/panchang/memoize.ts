/** Caches the results of `compute`. At `maximumSize` entries the oldest one is evicted. */
export function memoize<Key, Value extends object | number | null>(
  compute: (key: Key) => Value,
  maximumSize: number,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = compute(key);
    if (cache.size >= maximumSize) {
      cache.delete(cache.keys().next().value as Key);
    }
    cache.set(key, value);
    return value;
  };
}
