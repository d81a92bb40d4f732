/** Wraps `listener` so that it is called only when the value changes. */
export function createChangeListener(initialValue, listener) {
  let lastValue = initialValue;

  return value => {
    if (value !== lastValue) {
      lastValue = value;
      listener(value);
    }
  };
}
