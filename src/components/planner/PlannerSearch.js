/** Turns the filled-in fields into a planner request, and shows its results or why it has none. */
import { useMemo } from "react";
import { usePlannerPosition } from "../../hooks/planner/usePlannerPosition.js";
import { useStoredState } from "../../hooks/useAppContext.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpenSchedule } from "../../hooks/useSchedule.js";
import { resolveEndpoint } from "../../services/plannerEndpoints.js";
import { findRequestProblem } from "../../services/plannerProblems.js";
import { LocationErrorNote } from "../LocationErrorNote.js";
import { Skeleton } from "../Skeleton.js";
import { NoItineraries } from "./NoItineraries.js";
import { PlanResults } from "./PlanResults.js";

/** Returns the memoized request, or null while it lacks `currentPosition`. */
function usePlannerRequest({ from, to, modes, time: { timing, chosenAt } }, currentPosition) {
  const { systemId, schedule } = useOpenSchedule();
  const walkingSpeedMps = useStoredState("settings", (state) => state.walkingSpeedMps);
  const nowAt = useNow();
  const at = chosenAt ?? nowAt;
  return useMemo(() => {
    const origin = resolveEndpoint(schedule, systemId, from, currentPosition);
    const destination = resolveEndpoint(schedule, systemId, to, currentPosition);
    if (!origin.position || !destination.position) return null;
    return { origin, destination, modes, timing, at, walkingSpeedMps };
  }, [schedule, systemId, from, to, currentPosition, modes, timing, at, walkingSpeedMps]);
}

function RequestResults({ form, request }) {
  const { fileName, schedule } = useOpenSchedule();
  const problem = findRequestProblem(schedule, request);
  if (problem) return <NoItineraries reason={problem} form={form} request={request} />;
  // A new key discards the old results. A clock tick or a new location fix keeps them until they are replaced.
  const searchKey = JSON.stringify([fileName, form.from, form.to, form.modes, form.time]);
  return <PlanResults key={searchKey} form={form} request={request} />;
}

/** `form` is the result of `usePlannerForm`, with both endpoints set. */
export function PlannerSearch({ form }) {
  const needsPosition = [form.from, form.to].some(({ type }) => type === "currentLocation");
  const { position, error, retryFix } = usePlannerPosition(needsPosition);
  const request = usePlannerRequest(form, position);
  return (
    <>
      {error && <LocationErrorNote error={error} onRetry={retryFix} />}
      {request && <RequestResults form={form} request={request} />}
      {!request && !error && <Skeleton rowCount={3} />}
    </>
  );
}
