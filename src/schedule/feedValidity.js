/** When a feed replaces its predecessor, and when riders are warned about its dates. */

const EXPIRY_WARNING_DAY_COUNT = 7;

/**
 * Returns the day, `currentDay` or later, on which `newFeed` replaces `oldFeed`: its first service day, or the day
 * after `oldFeed` ends if that is earlier. `oldFeed` may be null.
 */
export function getActivationDay(newFeed, oldFeed, currentDay) {
  if (!oldFeed || newFeed.firstServiceDay <= oldFeed.firstServiceDay) return currentDay;
  return Math.max(currentDay, Math.min(newFeed.firstServiceDay, oldFeed.lastServiceDay + 1));
}

/** Returns `{ kind, day }`, where `kind` is "notStarted", "changesSoon", "endsSoon" or "ended", or null. */
export function getValidityWarning({ current, pending }, currentDay) {
  const { firstServiceDay, validThroughDay } = current;
  const isSoon = (day) => day - currentDay <= EXPIRY_WARNING_DAY_COUNT;
  if (currentDay < firstServiceDay) return { kind: "notStarted", day: firstServiceDay };
  if (pending && currentDay < pending.activationDay && isSoon(pending.activationDay - 1)) {
    return { kind: "changesSoon", day: pending.firstServiceDay };
  }
  if (currentDay > validThroughDay) return { kind: "ended", day: validThroughDay };
  return isSoon(validThroughDay) ? { kind: "endsSoon", day: validThroughDay } : null;
}
