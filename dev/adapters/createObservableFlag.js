import { createEmitter } from './createEmitter';

/** Creates a boolean, initially true, whose listeners end with the process. */
export function createObservableFlag({ notifyChange, onProcessEnd }) {
  const emitter = createEmitter();
  let currentValue = true;
  onProcessEnd(emitter.clearListeners);

  return {
    subscribe: emitter.subscribe,
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) {
        return;
      }
      currentValue = value;
      emitter.emit(value);
      notifyChange();
    },
  };
}
