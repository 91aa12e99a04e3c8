import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

// Raise a store's version, and give it a `migrate` option, when its stored shape changes.
const INITIAL_VERSION = 1;

/** Creates a zustand store that is saved under `key`, and resolves once it has loaded. */
export async function openPersistedStore(key, createState, options) {
  const store = createStore(
    persist(createState, {
      name: key,
      version: INITIAL_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      ...options,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

/** The storage key for one account's data. A null `userId` is the signed-out user. */
export function buildAccountKey(userId, name) {
  return `account/${userId ?? 'guest'}/${name}`;
}

export async function deleteAccountData(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(buildAccountKey(userId, ''))));
}
