/** When an advisory is in effect. */

function listRemainingPeriods({ periods }, nowAt) {
  return periods.filter(({ endAt }) => endAt === null || endAt > nowAt);
}

export function isAdvisoryExpired(advisory, nowAt) {
  return advisory.periods.length > 0 && listRemainingPeriods(advisory, nowAt).length === 0;
}

/** Returns the start of the advisory's next period, or null if it is in effect or expired. */
export function findNextStart(advisory, nowAt) {
  // Periods are sorted by their start.
  const [period] = listRemainingPeriods(advisory, nowAt);
  return period?.startAt > nowAt ? period.startAt : null;
}

/** Returns the advisories in effect, newest first, and then the future ones, soonest first. */
export function listCurrentAdvisories(advisories, nowAt) {
  return advisories
    .filter((advisory) => !isAdvisoryExpired(advisory, nowAt))
    .map((advisory) => ({ advisory, startAt: findNextStart(advisory, nowAt) ?? 0 }))
    .sort(
      (left, right) => left.startAt - right.startAt || right.advisory.publishedAt - left.advisory.publishedAt,
    )
    .map(({ advisory }) => advisory);
}
