/** The Trip detail screen: one vehicle's stops and times. */
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTripAlarmSheet } from "../../hooks/alarm/useTripAlarmSheet.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatTripName } from "../../i18n/lineFormats.js";
import { formatServiceDay, formatShortDate } from "../../i18n/timeFormats.js";
import { joinDetails } from "../../i18n/valueFormats.js";
import { findTripIndex, getTripSummary, listTripStops } from "../../schedule/tripStops.js";
import { SPACING } from "../../theme/layout.js";
import { getLocalDay } from "../../utils/timeZones.js";
import { AdvisoryNotes } from "../advisories/AdvisoryNotes.js";
import { AlarmBanner } from "../alarm/AlarmBanner.js";
import { AlarmBar } from "../alarm/AlarmBar.js";
import { AlarmSheet } from "../alarm/AlarmSheet.js";
import { ApproximateNote } from "../ApproximateNote.js";
import { Button } from "../Button.js";
import { CardSegment } from "../Card.js";
import { NotFoundScreen } from "../NotFoundScreen.js";
import { Screen } from "../Screen.js";
import { ScreenList } from "../ScreenList.js";
import { SectionHeading } from "../SectionHeading.js";
import { ExpiryNote } from "../sync/ExpiryNote.js";
import { ContinuationRow } from "./ContinuationRow.js";
import { TripStopRow } from "./TripStopRow.js";

/** A circulator continues as itself all day, so the list grows by this many trips at a time. */
const TRIP_PAGE_SIZE = 3;

/** "Fri, Jan 8", or "Friday night · Sat, Jan 9" for a departure on the day after its service day. */
function formatTripDate(t, serviceDay, localDay) {
  return joinDetails([
    localDay > serviceDay && formatServiceDay(t, serviceDay, { localDay }),
    formatShortDate(t, localDay),
  ]);
}

function TripContent({ tripIndex, serviceDay, stopPosition }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const startPosition = stopPosition ?? 0;
  const boardingIndex = stopPosition ?? -1;
  const [hiddenStopCount, setHiddenStopCount] = useState(startPosition);
  const [maxTripCount, setMaxTripCount] = useState(TRIP_PAGE_SIZE);
  const stopTimes = useMemo(
    () => listTripStops(schedule, { tripIndex, serviceDay, maxTripCount }),
    [schedule, tripIndex, serviceDay, maxTripCount],
  );
  const rows = useMemo(() => stopTimes.slice(hiddenStopCount), [stopTimes, hiddenStopCount]);
  const { canSetAlarm, openSheet, sheetProps } = useTripAlarmSheet(stopTimes, boardingIndex);
  const trip = getTripSummary(schedule, tripIndex, startPosition);
  const { stop, departureAt } = stopTimes[startPosition];
  const viewedDay = getLocalDay(schedule.feed.timezone, departureAt);

  function renderRow({ item: stopTime, index }) {
    const isLastRow = index === rows.length - 1;
    return (
      <CardSegment hasDivider={false} isFirst={index === 0} isLast={isLastRow}>
        <TripStopRow
          stopTime={stopTime}
          index={hiddenStopCount + index}
          isLast={isLastRow && !stopTime.nextTrip}
          boardingIndex={boardingIndex}
          viewedDay={viewedDay}
        />
        {stopTime.nextTrip && <ContinuationRow trip={stopTime.nextTrip} />}
      </CardSegment>
    );
  }

  const header = (
    <View style={styles.header}>
      <ExpiryNote />
      <AdvisoryNotes stops={[stop]} lines={[trip.line]} />
      <AlarmBanner />
      <SectionHeading
        title={t("common.scheduled")}
        action={
          hiddenStopCount > 0 && (
            <Button
              label={t("trip.showEarlier", { count: hiddenStopCount })}
              onPress={() => setHiddenStopCount(0)}
            />
          )
        }
      />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {rows[rows.length - 1].nextTrip && (
        <Button label={t("trip.showLater")} onPress={() => setMaxTripCount(maxTripCount + TRIP_PAGE_SIZE)} />
      )}
      <ApproximateNote times={rows} />
    </View>
  );
  return (
    <Screen
      title={formatTripName(t, trip)}
      subtitle={formatTripDate(t, serviceDay, viewedDay)}
      sheet={sheetProps && <AlarmSheet {...sheetProps} />}
    >
      <ScreenList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {canSetAlarm && <AlarmBar onPress={openSheet} />}
    </Screen>
  );
}

/** The props are the query of `findTripIndex`. */
export function TripDetail(tripQuery) {
  const { t } = useLocale();
  const tripIndex = findTripIndex(useSchedule(), tripQuery);
  if (tripIndex < 0) {
    return (
      <NotFoundScreen
        title={t("trip.notFoundTitle")}
        message={t("trip.notFound")}
        actionLabel={t("stopDetail.findStop")}
        actionPath="/stops"
      />
    );
  }
  return (
    <TripContent
      tripIndex={tripIndex}
      serviceDay={tripQuery.serviceDay}
      stopPosition={tripQuery.stopPosition}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
