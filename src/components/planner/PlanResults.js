/** The itineraries of one request: the main list, "More ways to go", or the day's nearest trip. */
import { useOpenItinerary } from "../../hooks/planner/useItinerarySnapshot.js";
import { usePlan } from "../../hooks/planner/usePlan.js";
import { useRecordRecentSearch } from "../../hooks/planner/useRecentSearches.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpenSchedule } from "../../hooks/useSchedule.js";
import { hasApproximateRideTime } from "../../schedule/itineraryDetails.js";
import { findEmptyPlanReason } from "../../services/plannerProblems.js";
import { MS_PER_MINUTE } from "../../utils/calendarDays.js";
import { RowCard } from "../Card.js";
import { ErrorState } from "../EmptyState.js";
import { ItinerarySummary } from "../itinerary/ItinerarySummary.js";
import { Note } from "../Note.js";
import { Pill } from "../Pill.js";
import { SectionHeading } from "../SectionHeading.js";
import { Skeleton } from "../Skeleton.js";
import { NoItineraries } from "./NoItineraries.js";

function ItinerarySection({ title, pill, itineraries, nowAt, onSelect }) {
  if (itineraries.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} action={pill} />
      <RowCard>
        {itineraries.map((itinerary) => (
          <ItinerarySummary
            key={`${itinerary.departureAt} ${itinerary.arrivalAt} ${itinerary.transferCount}`}
            itinerary={itinerary}
            nowAt={nowAt}
            onPress={() => onSelect(itinerary)}
          />
        ))}
      </RowCard>
    </>
  );
}

export function PlanResults({ form, request }) {
  const { t } = useLocale();
  const openSchedule = useOpenSchedule();
  const openItinerary = useOpenItinerary();
  const nowAt = useNow();
  const { result, error, retrySearch } = usePlan(request);
  useRecordRecentSearch(form);
  if (error) return <ErrorState title={t("planner.searchFailed")} error={error} onRetry={retrySearch} />;
  if (!result) return <Skeleton rowCount={3} />;

  const { schedule } = openSchedule;
  const { walkItinerary, mainItineraries, moreItineraries, fallbackItinerary } = result.plan;
  const listedItineraries = [walkItinerary, ...mainItineraries, fallbackItinerary].filter(Boolean);
  const allItineraries = [...listedItineraries, ...moreItineraries];
  if (allItineraries.length === 0) {
    if (!result.isComplete) return <Skeleton rowCount={3} />;
    return <NoItineraries reason={findEmptyPlanReason(schedule, request)} form={form} request={request} />;
  }

  function openResult(itinerary) {
    const { origin, destination } = result.request;
    const { from, to, modes } = form;
    openItinerary({
      openSchedule,
      itinerary,
      origin,
      destination,
      route: { from, to, modes },
      openedAt: nowAt,
    });
  }

  // Rows keep the previous minute until its results are replaced, so that none flashes "Already left".
  const isRefreshing = form.time.chosenAt === null && nowAt - result.request.at === MS_PER_MINUTE;
  const sectionProps = { nowAt: isRefreshing ? result.request.at : nowAt, onSelect: openResult };
  const hasBetterAlternative = !walkItinerary && moreItineraries.length > 0;
  const fallbackKey = request.timing === "arriveBy" ? "planner.earlierTrip" : "planner.laterTrip";
  return (
    <>
      {fallbackItinerary && <Note icon="time-outline" message={t(fallbackKey)} />}
      <ItinerarySection
        title={t("common.scheduled")}
        pill={hasBetterAlternative && <Pill tone="success" label={t("planner.betterBelow")} />}
        itineraries={listedItineraries}
        {...sectionProps}
      />
      <ItinerarySection
        title={t("planner.moreWays")}
        pill={<Pill label={t("common.scheduled")} />}
        itineraries={moreItineraries}
        {...sectionProps}
      />
      {allItineraries.some((itinerary) => hasApproximateRideTime(schedule, itinerary)) && (
        <Note tone="neutral" message={t("common.approximateNote")} />
      )}
    </>
  );
}
