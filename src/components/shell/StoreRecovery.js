/** What a screen shows while a store of rider data is unreadable: the reason, Retry and a confirmed reset. */
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { useStoreRecovery, useStoreStatus } from "../../hooks/useStoreRecovery.js";
import { ACCENTS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { Button } from "../Button.js";
import { Dialog } from "../Dialog.js";
import { EmptyState } from "../EmptyState.js";
import { Note } from "../Note.js";
import { Screen, ScreenScroll } from "../Screen.js";
import { WrapRow } from "../WrapRow.js";

function RecoveryButtons({ storeName, retryVariant }) {
  const { t } = useLocale();
  const { reloadStore, resetStore, isBusy } = useStoreRecovery(storeName);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset() {
    setIsConfirming(false);
    resetStore();
  }

  return (
    <WrapRow gap={SPACING.sm}>
      <Button
        variant={retryVariant}
        icon="refresh"
        label={t("common.retry")}
        disabled={isBusy}
        onPress={reloadStore}
      />
      <Button
        variant="outlined"
        label={t("shell.stores.reset")}
        disabled={isBusy}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={t("shell.stores.resetTitle")}
          message={t(`shell.stores.${storeName}.resetMessage`)}
          confirmLabel={t("shell.stores.confirmReset")}
          isDestructive
          onConfirm={confirmReset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </WrapRow>
  );
}

/** Returns `{ title, message }`, or null while the store is readable. */
function useRecoveryText(storeName) {
  const { t } = useLocale();
  const status = useStoreStatus(storeName);
  if (status === "loaded") return null;
  return {
    title: t(`shell.stores.${storeName}.title`),
    message: t(status === "newerVersion" ? "shell.stores.newerVersion" : `shell.stores.${storeName}.message`),
  };
}

/** For a screen that also works without the store. */
export function StoreRecoveryNote({ storeName }) {
  const { t } = useLocale();
  const text = useRecoveryText(storeName);
  if (!text) return null;
  return (
    <Note tone="warning" message={t("shell.stores.note", text)}>
      <RecoveryButtons storeName={storeName} retryVariant="outlined" />
    </Note>
  );
}

/** Replaces a screen that lists the store's content. `kind` and `title` are those of the screen. */
export function StoreGate({ storeName, kind, title, children }) {
  const text = useRecoveryText(storeName);
  if (!text) return children;
  return (
    <Screen kind={kind} title={title}>
      <ScreenScroll>
        <EmptyState icon="alert-circle" color={ACCENTS.amber} {...text}>
          <RecoveryButtons storeName={storeName} retryVariant="primary" />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
