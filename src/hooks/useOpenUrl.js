/** Handing a URL to another app. */
import { useCallback } from "react";
import Toast from "react-native-toast-message";
import { useAdapters } from "./useAppContext.js";
import { useLocale } from "./useLocale.js";

/** Returns `openUrl(url)`, which tells the rider when no app takes the URL. The caller checks the scheme. */
export function useOpenUrl() {
  const { linking } = useAdapters();
  const { t } = useLocale();
  return useCallback(
    (url) => linking.openUrl(url).catch(() => Toast.show({ type: "error", text1: t("common.linkFailed") })),
    [linking, t],
  );
}
