/** Enumerates the Pareto set over departure, arrival and ride count, in result order, with two searches a result. */
import { FORWARD } from "./directions.js";
import { UNREACHED, runRaptor } from "./raptor.js";

function getTargetSec({ rounds, rideCount }) {
  return rounds[rideCount].targetSec;
}

/** Returns the candidate that reaches the target first; among equals, the one with the fewest rides. */
function findBestCandidate(candidates) {
  return candidates.reduce((best, candidate) =>
    getTargetSec(candidate) < getTargetSec(best) ? candidate : best,
  );
}

function createOptimum(rideCount, forwardRounds, backwardRounds) {
  return {
    departureSec: -backwardRounds[rideCount].targetSec,
    arrivalSec: forwardRounds[rideCount].targetSec,
    rideCount,
    backwardRounds,
  };
}

/**
 * Returns the first `limit` optima, each `{ departureSec, arrivalSec, rideCount, backwardRounds }`, ordered by the
 * time at the target of `search` and then by ride count. `mirroredSearch` is the same query in the other direction.
 */
export function findParetoOptima(search, mirroredSearch, { maxRideCount, limit }) {
  // These rounds tell which stops and chain patterns can still reach the target with the last rides.
  const targetlessSearch = { ...mirroredSearch, targetWalks: [] };
  const reachabilityRounds = runRaptor(targetlessSearch, {
    startSec: -search.maxTargetSec,
    maxRideCount,
    roundCount: Math.floor(maxRideCount / 2),
  });
  // A candidate is the search for paths of at most `rideCount` rides that no optimum found so far dominates.
  const candidates = Array.from({ length: maxRideCount }, (_, index) => ({
    rideCount: index + 1,
    startSec: -UNREACHED,
    rounds: null,
  }));

  function advanceCandidates(minRideCount, startSec) {
    const staleCandidates = candidates.slice(minRideCount - 1).filter((item) => item.startSec < startSec);
    const rounds = runRaptor(search, {
      startSec,
      maxRideCount: staleCandidates[staleCandidates.length - 1].rideCount,
      oppositeRounds: reachabilityRounds,
    });
    staleCandidates.forEach((candidate) => Object.assign(candidate, { startSec, rounds }));
  }

  const optima = [];
  advanceCandidates(1, -mirroredSearch.maxTargetSec);
  while (optima.length < limit) {
    const candidate = findBestCandidate(candidates);
    if (getTargetSec(candidate) === UNREACHED) break;
    const { rideCount, rounds } = candidate;
    const mirroredRounds = runRaptor(mirroredSearch, {
      startSec: -getTargetSec(candidate),
      maxRideCount: rideCount,
      oppositeRounds: rounds,
    });
    optima.push(
      search.direction === FORWARD
        ? createOptimum(rideCount, rounds, mirroredRounds)
        : createOptimum(rideCount, mirroredRounds, rounds),
    );
    // A later optimum with as many rides or more must leave the source after this one.
    if (optima.length < limit) advanceCandidates(rideCount, 1 - mirroredRounds[rideCount].targetSec);
  }
  return optima;
}
