/**
 * Runs `startOperation` until its next call of `adapter[methodName]`, which
 * never settles, as in a process that has ended.
 */
export function interruptAtCall(
  adapter,
  methodName,
  startOperation,
  { hasEffect = true } = {},
) {
  const method = adapter[methodName];
  return new Promise(resolve => {
    adapter[methodName] = (...parameters) => {
      adapter[methodName] = method;
      resolve(hasEffect ? method(...parameters) : undefined);
      return new Promise(() => {});
    };
    startOperation();
  });
}
