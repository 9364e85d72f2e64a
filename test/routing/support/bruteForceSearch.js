/** An exhaustive itinerary search over the reference model: it tries every ride after every other ride. */

function listRides({ chains, windowStartAt, windowEndAt }) {
  return chains.flatMap(({ calls }) =>
    calls.flatMap((boarding, index) => {
      const isInWindow = boarding.departureAt >= windowStartAt && boarding.departureAt <= windowEndAt;
      if (!boarding.canBoard || !isInWindow) return [];
      const alightings = calls.slice(index + 1).filter((call) => call.canAlight);
      return alightings.map((alighting) => ({ boarding, alighting }));
    }),
  );
}

/** Of the items that differ only in `walkDistanceM`, keeps the one that walks least. */
function keepLeastWalking(items) {
  const itemsByKey = new Map();
  for (const item of items) {
    const { walkDistanceM, ...otherFields } = item;
    const key = Object.values(otherFields).join();
    if (walkDistanceM < (itemsByKey.get(key)?.walkDistanceM ?? Infinity)) itemsByKey.set(key, item);
  }
  return [...itemsByKey.values()];
}

function createPath(departureAt, walkDistanceM, { stopId, arrivalAt }) {
  return { departureAt, stopId, arrivalAt, walkDistanceM };
}

function startPaths(model, rides) {
  return rides.flatMap(({ boarding, alighting }) => {
    const walk = model.findOriginWalk(boarding.stopId);
    if (!walk || boarding.departureAt - walk.durationMs < model.windowStartAt) return [];
    return [createPath(boarding.departureAt - walk.durationMs, walk.distanceM, alighting)];
  });
}

/** Of the paths that can precede a ride, only the one that departs last can be optimal. */
function extendPaths(model, paths, rides) {
  const sortedPaths = [...paths].sort(
    (left, right) => right.departureAt - left.departureAt || left.walkDistanceM - right.walkDistanceM,
  );
  return model.stopIds.flatMap((stopId) => {
    const stopPaths = sortedPaths.filter((path) => path.stopId === stopId);
    if (stopPaths.length === 0) return [];
    const transfersByStop = new Map(model.stopIds.map((toId) => [toId, model.findTransfer(stopId, toId)]));
    return rides.flatMap(({ boarding, alighting }) => {
      const transfer = transfersByStop.get(boarding.stopId);
      if (!transfer) return [];
      const path = stopPaths.find(({ arrivalAt }) => arrivalAt + transfer.totalMs <= boarding.departureAt);
      return path ? [createPath(path.departureAt, path.walkDistanceM + transfer.distanceM, alighting)] : [];
    });
  });
}

function finishPaths(model, paths, transferCount) {
  return paths.flatMap(({ departureAt, stopId, arrivalAt, walkDistanceM }) => {
    const walk = model.findDestinationWalk(stopId);
    if (!walk) return [];
    return {
      departureAt,
      arrivalAt: arrivalAt + walk.durationMs,
      transferCount,
      walkDistanceM: walkDistanceM + walk.distanceM,
    };
  });
}

function isDominatedBy(result, other) {
  return (
    other !== result &&
    other.departureAt >= result.departureAt &&
    other.arrivalAt <= result.arrivalAt &&
    other.transferCount <= result.transferCount
  );
}

/** Returns `{ departureAt, arrivalAt, transferCount, walkDistanceM }` for each expected itinerary. */
export function searchByBruteForce(model, { maxTransfers, arriveBy = Infinity, limit }) {
  const rides = listRides(model);
  let paths = keepLeastWalking(startPaths(model, rides));
  let results = finishPaths(model, paths, 0);
  for (let transferCount = 1; transferCount <= maxTransfers; transferCount++) {
    paths = keepLeastWalking(extendPaths(model, paths, rides));
    results = results.concat(finishPaths(model, paths, transferCount));
  }
  results = keepLeastWalking(results.filter((result) => result.arrivalAt <= arriveBy));
  const getSortKey = (result) => (arriveBy === Infinity ? result.arrivalAt : -result.departureAt);
  return results
    .filter((result) => !results.some((other) => isDominatedBy(result, other)))
    .sort((left, right) => getSortKey(left) - getSortKey(right) || left.transferCount - right.transferCount)
    .slice(0, limit);
}
