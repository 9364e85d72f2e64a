/** A stop of a trip, with its time and any restriction on getting on or off. */
import { router } from "expo-router";
import { useLocale } from "../../hooks/useLocale.js";
import { getMinuteStart, useClockValue } from "../../hooks/useNow.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { describeTime, listStopDetails } from "../../i18n/lineFormats.js";
import { formatCountdown, formatShortWeekday, formatTime } from "../../i18n/timeFormats.js";
import { formatList, joinDetails } from "../../i18n/valueFormats.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { formatName } from "../../utils/displayNames.js";
import { getStopPath } from "../../utils/routerPaths.js";
import { getLocalDay } from "../../utils/timeZones.js";
import { Pill } from "../Pill.js";
import { StopStripRow } from "../StopStripRow.js";
import { StripTime } from "../StripTime.js";

/** No rider expects a drop-off at the first stop or a pickup at the last, so neither is marked. */
function formatRestriction(t, { hasPickup, hasDropOff }, { isFirst, isLast }) {
  if (!hasPickup && !hasDropOff) return t("trip.noStop");
  if (!hasPickup && !isLast) return t("trip.noPickup");
  if (!hasDropOff && !isFirst) return t("trip.noDropOff");
  return null;
}

/** Shows the departure up to the stop at `boardingIndex`, and the arrival after it. `boardingIndex` may be -1. */
export function TripStopRow({ stopTime, index, isLast, boardingIndex, viewedDay }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const { trip, stop, arrivalAt, departureAt, isApproximate, hasPickup } = stopTime;
  const positionFlags = { isFirst: index === 0, isLast };
  const isBoarding = index === boardingIndex;
  const isDimmed = index < boardingIndex;
  const at = index > Math.max(boardingIndex, 0) ? arrivalAt : departureAt;
  const minuteAt = getMinuteStart(at);
  const countdown = useClockValue((nowAt) => isBoarding && formatCountdown(t, at, nowAt));
  const day = getLocalDay(timezone, at);

  const name = formatName(stop.name);
  const hasLayover = hasPickup && departureAt >= minuteAt + MS_PER_MINUTE;
  const details = [
    isBoarding && t("trip.boardHere"),
    ...listStopDetails(t, { stop }),
    hasLayover && t("trip.leaves", { time: formatTime(t, timezone, departureAt) }),
  ];
  const restriction = formatRestriction(t, stopTime, positionFlags);
  const status = formatList(t, [day !== viewedDay && formatShortWeekday(t, day), countdown]);
  return (
    <StopStripRow
      line={trip.line}
      marker={isBoarding ? "major" : "regular"}
      isHighlighted={isBoarding}
      isDimmed={isDimmed}
      title={name}
      subtitle={joinDetails(details)}
      aria-label={formatList(t, [
        name,
        describeTime(t, timezone, { at, isApproximate }),
        status,
        ...details,
        restriction,
      ])}
      trailing={<StripTime at={at} isApproximate={isApproximate} status={status} isDimmed={isDimmed} />}
      onPress={() => router.push(getStopPath({ stopId: stop.id, mode: trip.line.mode, at: minuteAt }))}
      {...positionFlags}
    >
      {restriction && <Pill tone="warning" label={restriction} />}
    </StopStripRow>
  );
}
