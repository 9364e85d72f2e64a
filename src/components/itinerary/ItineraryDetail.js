/** The itinerary screen: summary, map, advisories, leg list and the alarm button. */
import { useState } from "react";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useActiveInstalledSystem } from "../../hooks/useSystems.js";
import { formatEndpointName } from "../../i18n/itineraryFormats.js";
import { formatTripName } from "../../i18n/lineFormats.js";
import { getLegHeadsign, listAlightingLegs, listTransitLegs } from "../../schedule/itineraryDetails.js";
import { formatName } from "../../utils/displayNames.js";
import { AdvisoryNotes } from "../advisories/AdvisoryNotes.js";
import { AlarmBanner } from "../alarm/AlarmBanner.js";
import { AlarmBar } from "../alarm/AlarmBar.js";
import { AlarmSheet } from "../alarm/AlarmSheet.js";
import { RowCard } from "../Card.js";
import { FavoriteButton } from "../favorites/FavoriteButton.js";
import { Note } from "../Note.js";
import { Screen, ScreenScroll } from "../Screen.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { ItineraryMap } from "./ItineraryMap.js";
import { ItinerarySummary } from "./ItinerarySummary.js";
import { LegList } from "./LegList.js";

/** An itinerary that leaves after `openedAt` is not marked as missed, because the rider may be following it. */
function SummaryCard({ itinerary, openedAt }) {
  const nowAt = useNow();
  const hasStarted = openedAt <= itinerary.departureAt && itinerary.departureAt < nowAt;
  return (
    <RowCard>
      <ItinerarySummary itinerary={itinerary} nowAt={nowAt} hasStatus={!hasStarted} />
    </RowCard>
  );
}

export function ItineraryDetail({
  snapshot: { openSchedule, itinerary, origin, destination, route, openedAt },
}) {
  const { t } = useLocale();
  const isScheduleReplaced = useActiveInstalledSystem()?.current.fileName !== openSchedule.fileName;
  const [isAlarmSheetOpen, setIsAlarmSheetOpen] = useState(false);
  const transitLegs = listTransitLegs(itinerary);
  const alarmTargets = listAlightingLegs(itinerary).map((leg) => ({
    arrivalAt: leg.arrivalAt,
    stopName: formatName(leg.toStop.name),
    summary: formatTripName(t, { line: leg.line, headsign: getLegHeadsign(openSchedule.schedule, leg) }),
  }));
  return (
    <Screen
      title={t("planner.toName", { name: formatEndpointName(t, destination) })}
      subtitle={t("planner.fromName", { name: formatEndpointName(t, origin) })}
      action={<FavoriteButton target={{ kind: "route", ...route }} />}
      sheet={
        isAlarmSheetOpen && (
          <AlarmSheet
            targets={alarmTargets}
            initialIndex={alarmTargets.length - 1}
            onClose={() => setIsAlarmSheetOpen(false)}
          />
        )
      }
    >
      <ScreenScroll>
        {isScheduleReplaced ? (
          <Note tone="warning" message={t("planner.scheduleReplaced")} />
        ) : (
          <ExpiryNote />
        )}
        <AlarmBanner />
        <SummaryCard itinerary={itinerary} openedAt={openedAt} />
        <AdvisoryNotes
          stops={transitLegs.flatMap((leg) => [leg.fromStop, leg.toStop])}
          lines={transitLegs.map((leg) => leg.line)}
        />
        <ItineraryMap
          itinerary={itinerary}
          origin={origin}
          destination={destination}
          mode={transitLegs[0]?.line.mode ?? route.modes[0]}
        />
        <LegList itinerary={itinerary} origin={origin} destination={destination} />
      </ScreenScroll>
      {alarmTargets.length > 0 && <AlarmBar onPress={() => setIsAlarmSheetOpen(true)} />}
    </Screen>
  );
}
