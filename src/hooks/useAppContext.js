/** Access to the running app's adapters and stores. */
import { createContext, use } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** Returns the context that services take as their first argument. */
export function useAppContext() {
  return use(AppContext);
}

export function useAdapters() {
  return useAppContext().adapters;
}

/** Subscribes to the store `storeName`. `selector` must return the same reference for the same state. */
export function useStoredState(storeName, selector) {
  return useStore(useAppContext().stores[storeName], selector);
}
