/** A stop of a line, with its next time. */
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatDepartureStatus } from "../../i18n/departureFormats.js";
import { describeTime, listStopDetails } from "../../i18n/lineFormats.js";
import { formatList, joinDetails } from "../../i18n/valueFormats.js";
import { COLORS } from "../../theme/colors.js";
import { formatName } from "../../utils/displayNames.js";
import { AppText } from "../AppText.js";
import { StopStripRow } from "../StopStripRow.js";
import { StripTime } from "../StripTime.js";

/** `row` is a row of the line board. The remaining props are those of `StopStripRow`. */
export function LineStopRow({ row, nowAt, viewedDay, ...stripProps }) {
  const { t } = useLocale();
  const { timezone } = useSchedule().feed;
  const { stop, coverage, nextTime } = row;
  const name = formatName(stop.name);
  const details = [...listStopDetails(t, row), nextTime?.isArrival && t("trip.noPickup")];
  const status = nextTime && formatDepartureStatus(t, timezone, nextTime.at, { nowAt, viewedDay });
  const time = nextTime ? describeTime(t, timezone, nextTime) : t("lines.noNextTime");
  return (
    <StopStripRow
      marker={coverage === "some" ? "minor" : "regular"}
      title={name}
      subtitle={joinDetails(details)}
      aria-label={formatList(t, [name, ...details, time, status])}
      trailing={
        nextTime ? (
          <StripTime at={nextTime.at} isApproximate={nextTime.isApproximate} status={status} />
        ) : (
          <AppText color={COLORS.textSubtle}>—</AppText>
        )
      }
      {...stripProps}
    />
  );
}
