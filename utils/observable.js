/** Creates a value with change listeners, in the shape that `useSyncExternalStore` expects. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();

  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    /** Returns a function that removes the listener. */
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
