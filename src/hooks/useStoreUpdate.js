/** Saving a change to rider data. */
import { useCallback } from "react";
import Toast from "react-native-toast-message";
import { useAppContext } from "./useAppContext.js";
import { useLocale } from "./useLocale.js";

/** Returns `updateStore(getChanges)`, which resolves to whether the change was saved and shows a failure. */
export function useStoreUpdate(storeName) {
  const store = useAppContext().stores[storeName];
  const { t } = useLocale();
  return useCallback(
    async (getChanges) => {
      try {
        await store.update(getChanges);
        return true;
      } catch {
        Toast.show({
          type: "error",
          text1: t(store.isLoaded() ? "common.saveFailed" : "errors.STORE_UNREADABLE"),
        });
        return false;
      }
    },
    [store, t],
  );
}
