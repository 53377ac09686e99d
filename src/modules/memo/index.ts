type Store<Key, Value> = Pick<Map<Key, Value>, 'has' | 'get'> & {
  set(key: Key, value: Value): void;
};

const keptIn =
  <Key, Value>(known: Store<Key, Value>, workOut: (key: Key) => Value) =>
  (key: Key) => {
    if (!known.has(key)) known.set(key, workOut(key));
    return known.get(key) as Value;
  };

/** Works something out once for each key. Nothing is forgotten, so the keys must be few. */
export const perKey = <Key extends string | number, Value>(workOut: (key: Key) => Value) =>
  keptIn(new Map<Key, Value>(), workOut);

/** Works something out once for each object, which must never be changed in place. */
export const perObject = <Key extends object, Value>(workOut: (key: Key) => Value) =>
  keptIn(new WeakMap<Key, Value>(), workOut);
