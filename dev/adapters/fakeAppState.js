import { createObservableFlag } from './createObservableFlag';

export function createFakeAppState(context) {
  const { getValue, setValue, subscribe } = createObservableFlag(context);

  return { isActive: getValue, subscribe, setActive: setValue };
}
