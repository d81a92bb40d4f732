/** `result` is 'valid', 'invalid', 'unknown', or 'hang' to never answer. */
export function createFakeLicenseChecker(result = 'valid') {
  let presetResult = result;

  return {
    check: () =>
      presetResult === 'hang'
        ? new Promise(() => {})
        : Promise.resolve(presetResult),
    setResult(value) {
      presetResult = value;
    },
  };
}
