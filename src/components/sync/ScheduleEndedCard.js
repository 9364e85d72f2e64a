/** Replaces the times of a date after the schedule's end. Once today is such a date, `ExpiryNote` states the end. */
import { useLocale } from "../../hooks/useLocale.js";
import { useCurrentDay } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatFullDate } from "../../i18n/timeFormats.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { openMoreTab } from "../navigation.js";

const KEY_PREFIX = "stopDetail.empty.scheduleEnded";

export function ScheduleEndedCard() {
  const { t } = useLocale();
  const { validThroughDay } = useSchedule().feed;
  const hasEnded = useCurrentDay() > validThroughDay;
  const message = hasEnded
    ? t(`${KEY_PREFIX}.endedMessage`)
    : t(`${KEY_PREFIX}.message`, { date: formatFullDate(t, validThroughDay) });
  return (
    <Card>
      <EmptyState icon="calendar" title={t(`${KEY_PREFIX}.title`)} message={message}>
        <Button variant="primary" icon="sync" label={t(`${KEY_PREFIX}.action`)} onPress={openMoreTab} />
      </EmptyState>
    </Card>
  );
}
