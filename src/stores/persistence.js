import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { showErrorToast } from '../utils/feedback';

// Raise a store's version, and give it a `migrate` option, when its stored shape changes.
const INITIAL_VERSION = 1;

/**
 * Creates a zustand store that is saved under `key`, and resolves once it has loaded. A change that cannot be saved
 * stays in memory, and shows `failureMessage` if there is one. After `store.close()` no change is saved.
 */
export async function openPersistedStore(key, createState, { failureMessage, ...persistOptions } = {}) {
  let isClosed = false;

  async function setItem(name, value) {
    if (isClosed) return;
    try {
      await AsyncStorage.setItem(name, value);
    } catch (error) {
      console.warn('AsyncStorage.setItem failed', error);
      if (failureMessage) showErrorToast(`${failureMessage}. Check that it has free space`);
    }
  }

  const store = createStore(
    persist(createState, {
      name: key,
      version: INITIAL_VERSION,
      storage: createJSONStorage(() => ({ ...AsyncStorage, setItem })),
      skipHydration: true,
      ...persistOptions,
    }),
  );
  await store.persist.rehydrate();
  return Object.assign(store, { close: () => (isClosed = true) });
}

/** The storage key for one account's data. A null `userId` is the signed-out user. */
export function buildAccountKey(userId, name) {
  return `account/${userId ?? 'guest'}/${name}`;
}

export async function deleteAccountData(userId) {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(buildAccountKey(userId, ''))));
}
