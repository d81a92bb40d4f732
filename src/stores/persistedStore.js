import * as v from 'valibot';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const STORAGE_VERSION = 1;

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function defaultToNull(schema) {
  return v.fallback(v.nullable(schema), null);
}

export function defaultToEmptyList(itemSchema) {
  return v.fallback(v.array(itemSchema), []);
}

/**
 * Creates a store that is saved as one record. Each entry of `fields` is a
 * schema with a fallback, which is the field's default and replaces a damaged
 * value.
 */
export function createPersistedStore(keyValueStorage, name, fields) {
  const schema = v.object(fields);
  const store = createStore(
    persist(() => v.getFallbacks(schema), {
      name,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => keyValueStorage),
      merge: storedState => v.parse(schema, { ...storedState }),
    }),
  );

  function resetState() {
    store.persist.clearStorage();
    // Unlike setState, this restores the defaults without writing a record.
    store.persist.rehydrate();
  }

  return { ...store, resetState };
}
