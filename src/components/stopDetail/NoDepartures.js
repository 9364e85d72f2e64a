/** Says why a stop has no departures. */
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatFullDate, formatShortDate } from "../../i18n/timeFormats.js";
import { getLocalDay } from "../../utils/timeZones.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { ScheduleEndedCard } from "../sync/ScheduleEndedCard.js";

/** `reason` is the departure board's `emptyReason`. */
export function NoDepartures({ reason, onChangeTime }) {
  const { t } = useLocale();
  const { timezone, validThroughDay } = useSchedule().feed;
  if (reason.type === "scheduleEnded") return <ScheduleEndedCard />;
  const hasLaterService = reason.type === "laterService";
  const date = hasLaterService
    ? formatShortDate(t, getLocalDay(timezone, reason.departureAt))
    : formatFullDate(t, validThroughDay);
  const keyPrefix = `stopDetail.empty.${reason.type}`;
  return (
    <Card>
      <EmptyState
        icon="calendar"
        title={t(`${keyPrefix}.title`)}
        message={t(`${keyPrefix}.message`, { date })}
      >
        {hasLaterService && (
          <Button label={t(`${keyPrefix}.action`)} onPress={() => onChangeTime(reason.departureAt)} />
        )}
      </EmptyState>
    </Card>
  );
}
