/** The alarm sheet of Trip detail, which offers the stops that are still ahead. */
import { useState } from "react";
import { formatTripName } from "../../i18n/lineFormats.js";
import { selectAlightingStops } from "../../schedule/tripStops.js";
import { formatName } from "../../utils/displayNames.js";
import { useAdapters } from "../useAppContext.js";
import { useLocale } from "../useLocale.js";
import { getMinuteStart, useClockValue } from "../useNow.js";
import { useOpenSchedule } from "../useSchedule.js";

/** Returns `{ canSetAlarm, openSheet, sheetProps }`. `sheetProps` are those of `AlarmSheet`, or null while it is closed. */
export function useTripAlarmSheet(stopTimes, boardingIndex) {
  const { t } = useLocale();
  const { clock } = useAdapters();
  const { fileName } = useOpenSchedule();
  // The props are fixed, so that a clock tick does not shift the rider's choice to another stop.
  const [sheet, setSheet] = useState(null);
  // A sync closes the sheet, because its arrival times are those of the replaced schedule.
  const sheetProps = sheet?.fileName === fileName ? sheet.props : null;
  const listStopsAhead = (nowAt) =>
    selectAlightingStops(stopTimes, { boardingIndex, at: getMinuteStart(nowAt) });
  const canSetAlarm = useClockValue((nowAt) => listStopsAhead(nowAt).length > 0);

  function openSheet() {
    const alightingStops = listStopsAhead(clock.getNow());
    if (alightingStops.length === 0) return;
    const targets = alightingStops.map(({ arrivalAt, stop, trip }) => ({
      arrivalAt,
      stopName: formatName(stop.name),
      summary: formatTripName(t, trip),
    }));
    const currentTripStops = alightingStops.filter(({ trip }) => trip === alightingStops[0].trip);
    const props = { targets, initialIndex: currentTripStops.length - 1, onClose: () => setSheet(null) };
    setSheet({ fileName, props });
  }

  return { canSetAlarm, openSheet, sheetProps };
}
