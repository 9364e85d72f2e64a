/** The alarm sheet of Trip detail, which offers the stops that are still ahead. */
import { useState } from "react";
import { formatTripName } from "../i18n/lineFormats.js";
import { selectAlightingStops } from "../schedule/tripStops.js";
import { formatName } from "../utils/displayNames.js";
import { useAdapters } from "./useAppContext.js";
import { useLocale } from "./useLocale.js";
import { getMinuteStart, useClockValue } from "./useNow.js";

/** Returns `{ canSetAlarm, openSheet, sheetProps }`. `sheetProps` are those of `AlarmSheet`, or null while it is closed. */
export function useTripAlarmSheet(stopTimes, boardingIndex) {
  const { t } = useLocale();
  const { clock } = useAdapters();
  // The props are fixed, so that a clock tick does not shift the rider's choice to another stop.
  const [sheetProps, setSheetProps] = useState(null);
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
    setSheetProps({ targets, initialIndex: currentTripStops.length - 1, onClose: () => setSheetProps(null) });
  }

  return { canSetAlarm, openSheet, sheetProps };
}
