/** The status of a store, and the reload and reset of an unreadable one. */
import { useMutation } from "@tanstack/react-query";
import Toast from "react-native-toast-message";
import { useStore } from "zustand";
import { formatError } from "../i18n/valueFormats.js";
import { reloadStore, resetStore } from "../services/storeRecovery.service.js";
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
  const reload = useMutation({
    mutationFn: () => reloadStore(context, storeName),
    onError: () => Toast.show({ type: "error", text1: t("shell.stores.retryFailed") }),
  });
  const reset = useMutation({
    mutationFn: () => resetStore(context, storeName),
    onError: (error) => Toast.show({ type: "error", text1: formatError(t, error) }),
  });
  return {
    reloadStore: () => reload.mutate(),
    resetStore: () => reset.mutate(),
    isBusy: reload.isPending || reset.isPending,
  };
}
