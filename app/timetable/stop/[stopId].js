/** A stop's timetable. `getStopTimetablePath` builds its path. */
import { useLocalSearchParams } from "expo-router";
import { ScheduleGate } from "../../../src/components/ScheduleGate.js";
import { StopTimetable } from "../../../src/components/timetable/StopTimetable.js";
import { useLocale } from "../../../src/hooks/useLocale.js";
import { parseDay } from "../../../src/utils/calendarDays.js";
import { decodeIdParameter } from "../../../src/utils/routerPaths.js";

export default function StopTimetableScreen() {
  const { t } = useLocale();
  const { stopId, mode, lineId, date } = useLocalSearchParams();
  return (
    <ScheduleGate title={t("timetable.title")}>
      <StopTimetable
        key={JSON.stringify([stopId, mode, lineId, date])}
        stopId={decodeIdParameter(stopId)}
        requestedMode={mode}
        initialLineId={decodeIdParameter(lineId)}
        initialDay={parseDay(date)}
      />
    </ScheduleGate>
  );
}
