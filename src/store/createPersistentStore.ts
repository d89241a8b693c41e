import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../native/NativeServices';

interface PersistentStoreOptions<State> {
  storageKey: string;
  initialState: State;
  /** Entry N converts stored format N + 1 to N + 2. Append one whenever the shape changes; never edit one. */
  migrations?: ((state: unknown) => unknown)[];
}

/** Creates a store that loads synchronously from `storage` and writes to it on every change. */
export function createPersistentStore<State extends object>(
  storage: KeyValueStorage,
  { storageKey, initialState, migrations = [] }: PersistentStoreOptions<State>,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      storage: createJSONStorage(() => storage),
      version: migrations.length + 1,
      migrate: (storedState, storedVersion) =>
        migrations
          .slice(storedVersion - 1)
          .reduce((state, migrate) => migrate(state), storedState) as State,
    }),
  );
}
