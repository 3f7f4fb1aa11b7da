/**
 * Returns `memoize(key, dependencies, computeValue)`, which works like `useMemo` with one entry
 * for each `key` object. An entry is freed with its key.
 */
export const createMemoizer = () => {
  const entries = new WeakMap();
  return (key, dependencies, computeValue) => {
    const entry = entries.get(key);
    if (
      entry?.dependencies.length === dependencies.length &&
      dependencies.every(
        (dependency, index) => dependency === entry.dependencies[index],
      )
    ) {
      return entry.value;
    }
    const value = computeValue();
    entries.set(key, {dependencies, value});
    return value;
  };
};
