/** The questions that can precede setting an alarm. */
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { formatAlarmTime } from "../../i18n/alarmFormats.js";
import { Dialog } from "../Dialog.js";

/** `alarm` is the one that would be replaced. */
export function ReplaceAlarmDialog({ alarm, ...dialogProps }) {
  const { t } = useLocale();
  const time = formatAlarmTime(t, alarm.timezone, alarm.fireAt, useNow());
  return (
    <Dialog
      title={t("alarm.replace.title")}
      message={t("alarm.replace.message", { stopName: alarm.stopName, time })}
      confirmLabel={t("alarm.replace.confirm")}
      {...dialogProps}
    />
  );
}

/** Explains Android's exact-alarm page before it opens. */
export function ExactAlarmDialog(dialogProps) {
  const { t } = useLocale();
  return (
    <Dialog
      title={t("alarm.exact.title")}
      message={t("alarm.exact.message")}
      confirmLabel={t("alarm.exact.confirm")}
      {...dialogProps}
    />
  );
}
