/** Says that a timetable's day has no departures, and offers the next day that has. */
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatFullDate, formatShortDate } from "../../i18n/timeFormats.js";
import { findNextTimetableDay } from "../../schedule/timetable.js";
import { Button } from "../Button.js";
import { EmptyState } from "../EmptyState.js";
import { ScreenScroll } from "../Screen.js";
import { ScheduleEndedCard } from "../sync/ScheduleEndedCard.js";

export function EmptyTimetable({ scope, serviceDay, onChangeDay }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const nextDay = findNextTimetableDay(schedule, scope, serviceDay);
  if (nextDay === null && serviceDay > schedule.feed.validThroughDay) {
    return (
      <ScreenScroll>
        <ScheduleEndedCard />
      </ScreenScroll>
    );
  }
  const message =
    nextDay === null
      ? t("timetable.noMoreService", { date: formatFullDate(t, schedule.feed.validThroughDay) })
      : t("stopDetail.empty.laterService.message", { date: formatShortDate(t, nextDay) });
  return (
    <ScreenScroll>
      <EmptyState icon="calendar" title={t("timetable.emptyTitle")} message={message}>
        {nextDay !== null && (
          <Button label={t("stopDetail.empty.laterService.action")} onPress={() => onChangeDay(nextDay)} />
        )}
      </EmptyState>
    </ScreenScroll>
  );
}
