/** The timetable of a line's direction. `getLineTimetablePath` builds its path. */
import { useLocalSearchParams } from "expo-router";
import { ScheduleGate } from "../../../src/components/ScheduleGate.js";
import { LineTimetable } from "../../../src/components/timetable/LineTimetable.js";
import { useLocale } from "../../../src/hooks/useLocale.js";
import { parseDay } from "../../../src/utils/calendarDays.js";
import { decodeIdParameter, parseIntegerParameter } from "../../../src/utils/routerPaths.js";

export default function LineTimetableScreen() {
  const { t } = useLocale();
  const { lineId, directionId, date } = useLocalSearchParams();
  return (
    <ScheduleGate title={t("timetable.title")}>
      <LineTimetable
        key={JSON.stringify([lineId, directionId, date])}
        lineId={decodeIdParameter(lineId)}
        directionId={parseIntegerParameter(directionId)}
        initialDay={parseDay(date)}
      />
    </ScheduleGate>
  );
}
