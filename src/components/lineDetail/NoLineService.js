/** Says that a direction has no trips on a day, and offers the next day that has. */
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatFullDate, formatShortDate } from "../../i18n/timeFormats.js";
import { Button } from "../Button.js";
import { Note } from "../Note.js";
import { ScheduleEndedCard } from "../sync/ScheduleEndedCard.js";

export function NoLineService({ board: { serviceDay, nextSpan }, onChangeTime }) {
  const { t } = useLocale();
  const { validThroughDay } = useSchedule().feed;
  if (!nextSpan) {
    if (serviceDay > validThroughDay) return <ScheduleEndedCard />;
    const endDate = formatFullDate(t, validThroughDay);
    return (
      <Note
        tone="warning"
        icon="calendar-outline"
        message={t("lines.noService.noMoreService", { endDate })}
      />
    );
  }
  const dates = { date: formatShortDate(t, serviceDay), nextDate: formatShortDate(t, nextSpan.serviceDay) };
  return (
    <Note tone="warning" icon="calendar-outline" message={t("lines.noService.laterService", dates)}>
      <Button
        variant="outlined"
        label={t("stopDetail.empty.laterService.action")}
        onPress={() => onChangeTime(nextSpan.firstAt)}
      />
    </Note>
  );
}
