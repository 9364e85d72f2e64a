/** A stop of a line, with its next time. */
import { router } from "expo-router";
import { memo } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatDepartureStatus } from "../../i18n/departureFormats.js";
import { describeTime, listStopDetails } from "../../i18n/lineFormats.js";
import { formatList, joinDetails } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { formatName } from "../../utils/displayNames.js";
import { getStopPath } from "../../utils/routerPaths.js";
import { AppText } from "../AppText.js";
import { StopStripRow } from "../StopStripRow.js";
import { StripTime } from "../StripTime.js";

/** The props are primitives or schedule objects, so that a tick renders only a row that changed. `at` may be undefined. */
const LineStopButton = memo(function LineStopButton({
  line,
  stop,
  coverage,
  at,
  isApproximate,
  isArrival,
  status,
  chosenAt,
  isFirst,
  isLast,
}) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const hasTime = at !== undefined;
  const name = formatName(stop.name);
  const details = [...listStopDetails(t, { stop, coverage }), isArrival && t("trip.noPickup")];
  const time = hasTime ? describeTime(t, timezone, { at, isApproximate }) : t("lines.noNextTime");
  return (
    <StopStripRow
      line={line}
      marker={coverage === "some" ? "minor" : "regular"}
      isFirst={isFirst}
      isLast={isLast}
      title={name}
      subtitle={joinDetails(details)}
      aria-label={formatList(t, [name, ...details, time, status])}
      trailing={
        hasTime ? (
          <StripTime at={at} isApproximate={isApproximate} status={status} />
        ) : (
          <AppText color={COLORS.textSubtle}>—</AppText>
        )
      }
      onPress={() =>
        router.push(getStopPath({ stopId: stop.id, mode: line.mode, lineId: line.id, at: chosenAt }))
      }
    />
  );
});

/** `row` is a row of the line board. The row opens its stop at `chosenAt`. */
export function LineStopRow({ row: { stop, coverage, nextTime }, nowAt, viewedDay, ...buttonProps }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const status = nextTime && formatDepartureStatus(t, timezone, nextTime.at, { nowAt, viewedDay });
  return <LineStopButton {...nextTime} stop={stop} coverage={coverage} status={status} {...buttonProps} />;
}
