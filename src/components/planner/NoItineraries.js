/** Says why a search has no itineraries, and offers the next step. */
import { LEAVE_NOW } from "../../hooks/planner/usePlannerForm.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useCurrentDay } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatDistance } from "../../i18n/valueFormats.js";
import { POSITION_WALK_M } from "../../routing/searchPresets.js";
import { listModes } from "../../schedule/listings.js";
import { getInstant, getLocalDay } from "../../utils/timeZones.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { EmptyState } from "../EmptyState.js";
import { ScheduleEndedCard } from "../sync/ScheduleEndedCard.js";

const REASON_ICONS = {
  sameEndpoint: "location",
  otherMode: "train",
  noStopNearOrigin: "walk",
  noStopNearDestination: "walk",
  noEarlierTrips: "time",
  noLaterTrips: "moon",
};

/** `reason` is a result of `findRequestProblem` or `findEmptyPlanReason`. */
export function NoItineraries({ reason, form, request }) {
  const { t, isMetric } = useLocale();
  const schedule = useSchedule();
  const currentDay = useCurrentDay();
  if (reason === "scheduleEnded") return <ScheduleEndedCard />;
  const { timezone } = schedule.feed;
  const requestDay = getLocalDay(timezone, request.at);

  function showFirstTrips(day) {
    form.setTime({ timing: "firstTrips", chosenAt: getInstant(timezone, { day, hour: 0 }) });
  }

  const handleAction = {
    otherMode: () => form.chooseModes(listModes(schedule)),
    noEarlierTrips: () => (requestDay === currentDay ? form.setTime(LEAVE_NOW) : showFirstTrips(requestDay)),
    noLaterTrips: () => showFirstTrips(requestDay + 1),
  }[reason];
  const keyPrefix = `planner.empty.${reason}`;
  const message = t(`${keyPrefix}.message`, { distance: formatDistance(t, POSITION_WALK_M, isMetric) });
  return (
    <Card>
      <EmptyState icon={REASON_ICONS[reason]} title={t(`${keyPrefix}.title`)} message={message}>
        {handleAction && <Button variant="primary" label={t(`${keyPrefix}.action`)} onPress={handleAction} />}
      </EmptyState>
    </Card>
  );
}
