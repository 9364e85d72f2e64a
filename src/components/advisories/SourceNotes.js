/** Notes that say how old the shown advisories are, and which are missing. */
import { router } from "expo-router";
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatFetchTime } from "../../i18n/advisoryFormats.js";
import { SPACING } from "../../theme/layout.js";
import { getWebsitePath } from "../../utils/advisoryPaths.js";
import { Button } from "../Button.js";
import { Note } from "../Note.js";
import { WrapRow } from "../WrapRow.js";

const ERROR_KEYS = { UNRECOGNIZED_RESPONSE: "unreadable", DISK_FULL: "unsaved", STORAGE_FAILED: "unsaved" };

export function FetchTimeNote({ fetchedAt }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const icon = useIsConnected() ? "time-outline" : "cloud-offline-outline";
  return <Note tone="warning" icon={icon} message={formatFetchTime(t, timezone, fetchedAt)} />;
}

/** Renders nothing for a source whose advisories are all in the list. */
export function SourceNote({ source: { format, snapshot, error }, onRetry }) {
  const { t } = useLocale();
  const isConnected = useIsConnected();
  const formatMessage = (key) =>
    t(`advisories.sourceErrors.${key}`, { source: t(`advisories.sources.${format}`) });
  const pageButton = (
    <Button
      variant="outlined"
      icon="globe-outline"
      label={t("advisories.openPageShort")}
      onPress={() => router.push(getWebsitePath({ source: format }))}
    />
  );

  if (!isConnected && !snapshot) return <Note tone="warning" message={formatMessage("offline")} />;
  if (isConnected && error) {
    return (
      <Note tone="error" message={formatMessage(ERROR_KEYS[error.code] ?? "failed")}>
        <WrapRow gap={SPACING.sm}>
          {pageButton}
          <Button variant="outlined" icon="refresh" label={t("common.retry")} onPress={onRetry} />
        </WrapRow>
      </Note>
    );
  }
  if (!snapshot?.omittedCount) return null;
  return <Note message={t("advisories.omitted", { count: snapshot.omittedCount })}>{pageButton}</Note>;
}
