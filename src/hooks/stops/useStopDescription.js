/** The text that identifies a stop. */
import { useMemo } from "react";
import { getStopSummary } from "../../schedule/stopSummary.js";
import { formatName } from "../../utils/displayNames.js";
import { useLocale } from "../useLocale.js";
import { useSchedule } from "../useSchedule.js";

/** Returns `{ name, details, lines }`. `details` has the stop's code and direction of travel, where known. */
export function useStopDescription({ stop, mode, day }) {
  const schedule = useSchedule();
  const { t } = useLocale();
  return useMemo(() => {
    const { lines, compassPoint } = getStopSummary(schedule, { stopId: stop.id, mode, day });
    const details = [
      stop.code && t("stops.code", { code: stop.code }),
      compassPoint && t(`stops.directions.${compassPoint}`),
    ];
    return { name: formatName(stop.name), details: details.filter(Boolean), lines };
  }, [schedule, t, stop, mode, day]);
}
