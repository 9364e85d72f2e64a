/** What can keep an alarm from waking the rider, and why one was not set. */
import { useExactAlarmLink } from "../../hooks/alarm/useAlarm.js";
import { useAdapters } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { COLORS } from "../../theme/colors.js";
import { AppText } from "../AppText.js";
import { RowCard } from "../Card.js";
import { ListRow } from "../ListRow.js";
import { Note } from "../Note.js";
import { OpenSettingsButton } from "../OpenSettingsButton.js";

/** The exact-alarm link is always offered, because the app cannot tell whether the permission is granted. */
export function AlarmHints() {
  const { t } = useLocale();
  const { platform } = useAdapters().application;
  const openExactAlarmSettings = useExactAlarmLink();
  return (
    <>
      {openExactAlarmSettings && (
        <RowCard>
          <ListRow
            role="link"
            title={t("alarm.exact.link")}
            subtitle={t("alarm.exact.linkHint")}
            onPress={openExactAlarmSettings}
          />
        </RowCard>
      )}
      <AppText variant="caption" color={COLORS.textSecondary}>
        {t(`alarm.hints.${platform}`)}
      </AppText>
    </>
  );
}

export function AlarmErrorNote({ error }) {
  const { t } = useLocale();
  // FireTimeSummary shows this state, and clears it when the lead time changes.
  if (error.code === "ALARM_TOO_LATE") return null;
  if (error.code === "STORE_UNREADABLE") return <Note tone="error" message={t("errors.STORE_UNREADABLE")} />;
  if (error.code !== "NOTIFICATIONS_DENIED") return <Note tone="error" message={t("alarm.setFailed")} />;
  return (
    <Note tone="error" icon="notifications-off-outline" message={t("alarm.denied")}>
      <OpenSettingsButton />
    </Note>
  );
}
