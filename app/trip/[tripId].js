/** Trip detail. `getTripPath` builds its path. */
import { useLocalSearchParams } from "expo-router";
import { ScheduleGate } from "../../src/components/ScheduleGate.js";
import { TripDetail } from "../../src/components/tripDetail/TripDetail.js";
import { useLocale } from "../../src/hooks/useLocale.js";
import { parseDay } from "../../src/utils/calendarDays.js";
import { decodeIdParameter, parseIntegerParameter } from "../../src/utils/routerPaths.js";

export default function TripScreen() {
  const { t } = useLocale();
  const { tripId, date, startSec, stopPosition, stopId } = useLocalSearchParams();
  return (
    <ScheduleGate title={t("trip.title")}>
      <TripDetail
        key={JSON.stringify([tripId, date, startSec, stopPosition, stopId])}
        tripId={decodeIdParameter(tripId)}
        serviceDay={parseDay(date)}
        startSec={parseIntegerParameter(startSec)}
        stopPosition={parseIntegerParameter(stopPosition)}
        stopId={decodeIdParameter(stopId)}
      />
    </ScheduleGate>
  );
}
