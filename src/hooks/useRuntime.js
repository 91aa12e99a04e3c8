import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

/** The result of runtime/createRuntime.js. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

/** Selects from one of the device's stores: 'session', 'history', 'map' or 'network'. */
export function useDeviceStore(storeName, selector) {
  return useStore(useRuntime().stores[storeName], selector);
}

/** The current account's services, query keys and stores. See runtime/account.js. */
export function useAccount() {
  return useDeviceStore('session', (state) => state.account);
}

/** The signed-in user, or null. */
export function useUser() {
  return useDeviceStore('session', (state) => state.user);
}

export function useIsOnline() {
  return useDeviceStore('network', (state) => state.isOnline);
}
