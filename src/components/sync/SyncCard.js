/** Sync Database. The More tab stays mounted, so a sync continues while the rider uses other screens. */
import { StyleSheet } from "react-native";
import { useSync } from "../../hooks/sync/useSync.js";
import { useValidityWarning } from "../../hooks/sync/useValidityWarning.js";
import { useLocale } from "../../hooks/useLocale.js";
import { formatCatalogName } from "../../i18n/catalogFormats.js";
import { formatFullDate } from "../../i18n/timeFormats.js";
import { Card } from "../Card.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";
import { Note } from "../Note.js";
import { FileUpdateControls } from "./FileUpdateControls.js";
import { ImportWarnings } from "./ImportWarnings.js";
import { ScheduleFacts } from "./ScheduleFacts.js";
import { SyncControls } from "./SyncControls.js";

export function SyncCard({ system, installedSystem }) {
  const { t } = useLocale();
  const sync = useSync();
  const validityWarning = useValidityWarning();
  const { current, pending } = installedSystem;
  return (
    <Card>
      <ListRow
        leading={<IconSquare icon="sync" />}
        title={t("sync.title")}
        subtitle={formatCatalogName(t, system.name)}
        style={styles.header}
      />
      <ScheduleFacts system={system} installedSystem={installedSystem} />
      {validityWarning && !pending && <Note {...validityWarning} />}
      {pending && (
        <Note
          icon="calendar-outline"
          message={t("sync.results.pending", { date: formatFullDate(t, pending.firstServiceDay) })}
        />
      )}
      {system.feedUrl ? (
        <SyncControls system={system} installedSystem={installedSystem} sync={sync} />
      ) : (
        <FileUpdateControls key={system.id} system={system} />
      )}
      <ImportWarnings warnings={current.warnings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: 0 },
});
