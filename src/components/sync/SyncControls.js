/** The Check and Sync buttons, with the progress, result or failure of the last one pressed. */
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useClockValue } from "../../hooks/useNow.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { SPACING } from "../../theme/layout.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { Button } from "../Button.js";
import { ErrorNote, Note, OfflineNote } from "../Note.js";
import { TaskProgress } from "../systems/TaskProgress.js";
import { WrapRow } from "../WrapRow.js";

/** The other results are stored, and shown from the store. */
const TRANSIENT_RESULTS = ["upToDate", "updated"];
const RESULT_DURATION_MS = 10 * MS_PER_MINUTE;

/** `sync` is the task of `useSync`. It may be for a system that is no longer the active one. */
export function SyncControls({ system, installedSystem: { hasUpdate, lastCheckAt }, sync }) {
  const { t } = useLocale();
  const isCheckRecent = useClockValue((nowAt) => nowAt - lastCheckAt < RESULT_DURATION_MS);
  if (sync.isRunning) {
    return (
      <TaskProgress
        task={sync}
        label={t(`sync.progress.${sync.input.action}`, {
          name: formatCatalogName(t, sync.input.system.name),
        })}
      />
    );
  }
  const { result, error } = sync.input?.system.id === system.id ? sync : {};
  return (
    <>
      {hasUpdate && <Note icon="arrow-down-circle-outline" message={t("sync.results.updateAvailable")} />}
      {!hasUpdate && isCheckRecent && TRANSIENT_RESULTS.includes(result) && (
        <Note tone="success" message={t(`sync.results.${result}`)} />
      )}
      {error ? (
        <ErrorNote error={error} onRetry={() => sync.start(sync.input)} />
      ) : (
        <OfflineNote message={t("sync.offline")} />
      )}
      <WrapRow gap={SPACING.sm}>
        <Button
          label={t("sync.check")}
          onPress={() => sync.start({ action: "check", system })}
          style={styles.button}
        />
        <Button
          variant="primary"
          icon="sync"
          label={t("sync.sync")}
          onPress={() => sync.start({ action: "sync", system })}
          style={styles.button}
        />
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 110 },
});
