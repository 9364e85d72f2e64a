/** The itinerary that the rider opened, shown with the schedule from which it was planned. */
import { Redirect } from "expo-router";
import { ItineraryDetail } from "../src/components/itinerary/ItineraryDetail.js";
import { useItinerarySnapshot } from "../src/hooks/planner/useItinerarySnapshot.js";
import { OpenScheduleContext } from "../src/hooks/useSchedule.js";

export default function ItineraryScreen() {
  const snapshot = useItinerarySnapshot();
  if (!snapshot) return <Redirect href="/route" />;
  return (
    <OpenScheduleContext value={snapshot.openSchedule}>
      <ItineraryDetail snapshot={snapshot} />
    </OpenScheduleContext>
  );
}
