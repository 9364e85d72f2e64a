/** The plan of a request, computed one search at a time while the screen is visible. */
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { searchPlan } from "../../services/planner.service.js";
import { useSchedule } from "../useSchedule.js";

/**
 * Returns `{ result, error, retrySearch }`. `result` is `{ plan, request, isComplete }`, or null before the first search.
 * When `request` changes, a complete result stays until the new one is complete. `request` must be memoized, and must
 * change with the schedule.
 */
export function usePlan(request) {
  const schedule = useSchedule();
  const isFocused = useIsFocused();
  const [progress, setProgress] = useState(null);
  const [result, setResult] = useState(null);
  const currentProgress = progress?.request === request ? progress : null;

  // Each step changes `progress`, so the next one starts only after its result has been rendered.
  useEffect(() => {
    if (!isFocused || currentProgress?.isComplete) return undefined;

    function runNextStep() {
      const search = currentProgress?.search ?? searchPlan(schedule, request);
      try {
        const { value: plan, done: isComplete } = search.next();
        setResult((previous) =>
          previous?.isComplete && !isComplete ? previous : { plan, request, isComplete },
        );
        setProgress({ request, search, isComplete });
      } catch (error) {
        setProgress({ request, error, isComplete: true });
      }
    }

    const timer = setTimeout(runNextStep, 0);
    return () => clearTimeout(timer);
  }, [isFocused, currentProgress, schedule, request]);

  return { result, error: currentProgress?.error, retrySearch: () => setProgress(null) };
}
