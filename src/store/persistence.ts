import type { Store } from '@reduxjs/toolkit';

import { quotaSchema } from '@/lib/quota/quota';
import { entitlementSchema } from '@/lib/subscription/entitlement';
import type { KeyValueStore } from '@/services/key-value-store';

import type { RootState } from './root-reducer';
import { settingsSchema } from './settings-slice';

/** The slices that AsyncStorage holds, each as JSON under its own name. */
const PERSISTED_SCHEMAS = {
  settings: settingsSchema,
  quota: quotaSchema,
  entitlement: entitlementSchema,
};

type PersistedName = keyof typeof PERSISTED_SCHEMAS;

const PERSISTED_NAMES = Object.keys(PERSISTED_SCHEMAS) as PersistedName[];

/** The slices that "Delete all data" removes. The subscription and today's quota stay. */
export const ERASED_SLICE_NAMES: readonly PersistedName[] = ['settings'];

export async function loadPersistedState(
  keyValueStore: KeyValueStore,
): Promise<Partial<RootState>> {
  const entries: [PersistedName, unknown][] = [];
  for (const name of PERSISTED_NAMES) {
    const json = await keyValueStore.getItem(name);
    if (json !== null) entries.push([name, PERSISTED_SCHEMAS[name].parse(JSON.parse(json))]);
  }
  return Object.fromEntries(entries);
}

/** Returns a function that stops the writing. */
export function persistStateChanges(
  store: Store<RootState>,
  keyValueStore: KeyValueStore,
): () => void {
  const storedSlices = new Map<PersistedName, unknown>(
    PERSISTED_NAMES.map((name) => [name, store.getState()[name]]),
  );
  return store.subscribe(() => {
    for (const name of PERSISTED_NAMES) {
      const slice = store.getState()[name];
      if (storedSlices.get(name) === slice) continue;
      storedSlices.set(name, slice);
      // After a failed write, the next action writes the slice again.
      keyValueStore.setItem(name, JSON.stringify(slice)).catch(() => storedSlices.delete(name));
    }
  });
}
