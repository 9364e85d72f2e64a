/** The status of a store, and the rider's two ways out of an unreadable one. */
import { useMutation } from "@tanstack/react-query";
import Toast from "react-native-toast-message";
import { useStore } from "zustand";
import { formatError } from "../i18n/valueFormats.js";
import { toStorageError } from "../services/storageErrors.js";
import { rebuildSystemRecords } from "../services/systemRecovery.service.js";
import { useAppContext } from "./useAppContext.js";
import { useLocale } from "./useLocale.js";

/** Returns "loaded", "unreadable" or "newerVersion". */
export function useStoreStatus(storeName) {
  return useStore(useAppContext().stores[storeName].statusStore, ({ status }) => status);
}

/** Returns `{ reloadStore, resetStore, isBusy }`. Both functions show their failure. */
export function useStoreRecovery(storeName) {
  const context = useAppContext();
  const { t } = useLocale();
  const store = context.stores[storeName];
  const reload = useMutation({
    mutationFn: () => store.load().then(store.assertLoaded),
    onError: () => Toast.show({ type: "error", text1: t("shell.stores.retryFailed") }),
  });
  const reset = useMutation({
    async mutationFn() {
      // The rebuild at start-up may have failed, and the next start deletes every file without a record.
      if (storeName === "systems") await rebuildSystemRecords(context);
      await store.reset();
    },
    onError: (error) => Toast.show({ type: "error", text1: formatError(t, toStorageError(error)) }),
  });
  return {
    reloadStore: () => reload.mutate(),
    resetStore: () => reset.mutate(),
    isBusy: reload.isPending || reset.isPending,
  };
}
