/** Returns a function that calls `create` once for each `key` object. */
export function memoise<Key extends object, Value extends object>(create: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}
