/** Caches the result of compute for as long as its immutable argument is reachable. */
export function memoizeByIdentity<Key extends object, Result extends object | string>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const resultsByKey = new WeakMap<Key, Result>();
  return (key) => {
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = compute(key);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
