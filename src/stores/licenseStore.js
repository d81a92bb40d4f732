import * as v from 'valibot';
import {
  createPersistedStore,
  defaultToNull,
  timestampSchema,
} from './persistedStore';

export function createLicenseStore(keyValueStorage) {
  return createPersistedStore(keyValueStorage, 'license', {
    result: v.fallback(v.picklist(['valid', 'invalid', 'unknown']), 'unknown'),
    checkedAt: defaultToNull(timestampSchema),
  });
}
