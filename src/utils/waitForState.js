/** Resolves with the first state of a zustand `store` that satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfSatisfied);

    function resolveIfSatisfied(state) {
      if (predicate(state)) {
        unsubscribe();
        resolve(state);
      }
    }

    resolveIfSatisfied(store.getState());
  });
}
