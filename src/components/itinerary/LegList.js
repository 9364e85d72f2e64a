/** The steps of an itinerary: walks, waits, rides and staying on board. */
import { StyleSheet } from "react-native";
import { useDirections } from "../../hooks/useDirections.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useSchedule } from "../../hooks/useSchedule.js";
import { formatEndpointName, formatWalkDuration } from "../../i18n/itineraryFormats.js";
import { formatLineTitle } from "../../i18n/lineFormats.js";
import { formatDuration } from "../../i18n/timeFormats.js";
import { formatDistance } from "../../i18n/valueFormats.js";
import { listItinerarySteps } from "../../schedule/itineraryDetails.js";
import { COLORS, TONES } from "../../theme/colors.js";
import { RADIUS, SPACING } from "../../theme/layout.js";
import { formatName } from "../../utils/displayNames.js";
import { getLocalDay } from "../../utils/timeZones.js";
import { ApproximateNote } from "../ApproximateNote.js";
import { RowCard } from "../Card.js";
import { Icon } from "../Icon.js";
import { IconButton } from "../IconButton.js";
import { ListRow } from "../ListRow.js";
import { SectionHeading } from "../SectionHeading.js";
import { RideStep } from "./RideStep.js";

function WalkStep({ step, origin, destination }) {
  const { t, isMetric } = useLocale();
  const openDirections = useDirections();
  const name = step.toStop ? formatName(step.toStop.name) : formatEndpointName(t, destination);
  // The map app finds the current location itself, so the rider's position stays out of the URL.
  const originPosition = origin.name === null ? null : origin.position;
  const directions = {
    origin: step.fromStop ?? originPosition,
    destination: step.toStop ?? destination.position,
    travelMode: "walking",
  };
  return (
    <ListRow
      leading={<Icon name="walk" color={COLORS.textSecondary} />}
      title={t("planner.walkTo", { name })}
      subtitle={t("planner.walkEstimate", {
        duration: formatWalkDuration(t, step),
        distance: formatDistance(t, step.distanceM, isMetric),
      })}
      trailing={
        <IconButton
          icon="navigate"
          size={18}
          color={COLORS.primary}
          label={t("planner.walkDirections", { name })}
          onPress={() => openDirections(directions)}
          style={styles.directionsButton}
        />
      }
    />
  );
}

function WaitStep({ step }) {
  const { t } = useLocale();
  return (
    <ListRow
      leading={<Icon name="time-outline" color={COLORS.textSecondary} />}
      title={t("planner.wait", { duration: formatDuration(t, step.durationSec) })}
      style={styles.wait}
    />
  );
}

function StayOnBoardStep({ step }) {
  const { t } = useLocale();
  return (
    <ListRow
      leading={<Icon name="link" color={TONES.success.text} />}
      title={t("planner.stayOnBoard")}
      subtitle={t(`planner.continuesAs.${step.line.mode}`, { line: formatLineTitle(t, step.line) })}
      style={styles.stayOnBoard}
    />
  );
}

const STEP_COMPONENTS = { walk: WalkStep, wait: WaitStep, stayOnBoard: StayOnBoardStep, transit: RideStep };

export function LegList({ itinerary, origin, destination }) {
  const { t } = useLocale();
  const schedule = useSchedule();
  const steps = listItinerarySteps(schedule, itinerary);
  const departureDay = getLocalDay(schedule.feed.timezone, itinerary.departureAt);
  return (
    <>
      <SectionHeading title={t("common.scheduled")} />
      <RowCard>
        {steps.map((step, index) => {
          const Step = STEP_COMPONENTS[step.type];
          return (
            <Step
              key={index}
              step={step}
              origin={origin}
              destination={destination}
              departureDay={departureDay}
            />
          );
        })}
      </RowCard>
      <ApproximateNote times={steps.flatMap((step) => step.stopTimes ?? [])} />
    </>
  );
}

const styles = StyleSheet.create({
  directionsButton: { borderRadius: RADIUS.pill, backgroundColor: COLORS.primaryTint },
  wait: { paddingVertical: SPACING.sm, backgroundColor: COLORS.page },
  stayOnBoard: { backgroundColor: TONES.success.background },
});
