/**
 * Selects, among the paths that achieve one Pareto optimum, the one with the least walking and then the least riding.
 * The optimum's backward rounds confine this forward pass to the stops and chain patterns of such paths.
 *
 * A path is `{ walk, readySec, walkDistanceM, rideDurationSec, ride }`: it ends with `walk`, which follows `ride`
 * (null at the origin). A ride is `{ previousPath, chainPattern, chain, boardPosition, alightPosition }`.
 */
import { STOP_FLAGS } from "../schedule/flags.js";
import { listVisitIndexes } from "../schedule/visitTable.js";
import { getOrCreate } from "../utils/collections.js";
import { findFirstChain, getEntrySec, getExitSec } from "./chainTimes.js";
import { FORWARD } from "./directions.js";
import { getChainGroups } from "./chainPatterns.js";
import { listTransfers } from "./transfers.js";

/** Among equal paths, the one that is ready first has the most slack for its next ride. */
function comparePaths(left, right) {
  return (
    left.walkDistanceM - right.walkDistanceM ||
    left.rideDurationSec - right.rideDurationSec ||
    left.readySec - right.readySec
  );
}

/** Returns a Map from each chain that `paths` can board to its `chainPattern` and the best path at each position. */
function collectBoardings({ network }, paths, backwardRound) {
  const { visitTable } = network;
  const boardingsByChain = new Map();
  for (const path of paths) {
    const maxDepartureSec = -backwardRound.exitSecs[path.walk.stopIndex];
    for (const visitIndex of listVisitIndexes(visitTable, path.walk.stopIndex)) {
      const chainPatternIndex = visitTable.sequenceIndexes[visitIndex];
      const position = visitTable.positions[visitIndex];
      const chainPattern = network.chainPatterns[chainPatternIndex];
      const lastPosition = -backwardRound.entryPositions[chainPatternIndex];
      if (position >= lastPosition || (chainPattern.stopFlags[position] & STOP_FLAGS.noPickup) !== 0)
        continue;
      const createBoardings = () => ({ chainPattern, lastPosition, pathsByPosition: new Map() });
      for (const chains of getChainGroups(network.schedule, chainPattern, FORWARD)) {
        const firstIndex = findFirstChain(chains, position, FORWARD, path.readySec);
        for (let index = firstIndex; index < chains.length; index++) {
          if (getEntrySec(chains[index], position, FORWARD) > maxDepartureSec) break;
          const { pathsByPosition } = getOrCreate(boardingsByChain, chains[index], createBoardings);
          const bestPath = pathsByPosition.get(position);
          if (!bestPath || comparePaths(path, bestPath) < 0) pathsByPosition.set(position, path);
        }
      }
    }
  }
  return boardingsByChain;
}

/** Returns whether boarding after `path` is better than having been on board for `onBoardSec` after `onBoardPath`. */
function isBetterBoarding(path, onBoardPath, onBoardSec) {
  const difference =
    path.walkDistanceM - onBoardPath.walkDistanceM ||
    path.rideDurationSec - (onBoardPath.rideDurationSec + onBoardSec);
  return difference < 0;
}

/** Returns the best ride to each position of each chain from which `backwardRound` reaches the destination. */
function listRides(boardingsByChain, backwardRound) {
  const rides = [];
  boardingsByChain.forEach(({ chainPattern, lastPosition, pathsByPosition }, chain) => {
    let boardPosition = Math.min(...pathsByPosition.keys());
    let previousPath = pathsByPosition.get(boardPosition);
    for (let position = boardPosition + 1; position <= lastPosition; position++) {
      const stopIndex = chainPattern.stopIndexes[position];
      const canAlight = (chainPattern.stopFlags[position] & STOP_FLAGS.noDropOff) === 0;
      if (canAlight && getExitSec(chain, position, FORWARD) <= -backwardRound.entrySecs[stopIndex]) {
        rides.push({ previousPath, chainPattern, chain, boardPosition, alightPosition: position });
      }
      const path = pathsByPosition.get(position);
      if (!path) continue;
      const onBoardSec = getEntrySec(chain, position, FORWARD) - getEntrySec(chain, boardPosition, FORWARD);
      if (isBetterBoarding(path, previousPath, onBoardSec)) {
        boardPosition = position;
        previousPath = path;
      }
    }
  });
  return rides;
}

/** Returns a path for each ride and each of `listWalks(stopIndex)` after it that ends by `getMaxReadySec(walk)`. */
function appendWalks(rides, listWalks, getMaxReadySec) {
  const paths = [];
  for (const ride of rides) {
    const { previousPath, chainPattern, chain, boardPosition, alightPosition } = ride;
    const arrivalSec = getExitSec(chain, alightPosition, FORWARD);
    const rideDurationSec =
      previousPath.rideDurationSec + arrivalSec - getEntrySec(chain, boardPosition, FORWARD);
    for (const walk of listWalks(chainPattern.stopIndexes[alightPosition])) {
      const readySec = arrivalSec + walk.durationSec;
      if (readySec > getMaxReadySec(walk)) continue;
      const walkDistanceM = previousPath.walkDistanceM + walk.distanceM;
      paths.push({ walk, readySec, walkDistanceM, rideDurationSec, ride });
    }
  }
  return paths;
}

/** Returns the best path of the forward `search` with the optimum's departure, arrival and ride count. */
export function selectPath(search, { departureSec, arrivalSec, rideCount, backwardRounds }) {
  const listTransfersAt = (stopIndex) => listTransfers(search.transferTable, stopIndex);
  const listTargetWalksAt = (stopIndex) => search.targetWalks.filter((walk) => walk.stopIndex === stopIndex);
  const getMaxDepartureSec = (remainingCount, walk) =>
    -backwardRounds[remainingCount].exitSecs[walk.stopIndex];

  let paths = search.sourceWalks
    .filter((walk) => departureSec + walk.durationSec <= getMaxDepartureSec(rideCount, walk))
    .map((walk) => ({
      walk,
      readySec: departureSec + walk.durationSec,
      walkDistanceM: walk.distanceM,
      rideDurationSec: 0,
      ride: null,
    }));
  for (let remainingCount = rideCount - 1; remainingCount >= 0; remainingCount--) {
    const boardingsByChain = collectBoardings(search, paths, backwardRounds[remainingCount + 1]);
    const rides = listRides(boardingsByChain, backwardRounds[remainingCount]);
    paths =
      remainingCount > 0
        ? appendWalks(rides, listTransfersAt, (walk) => getMaxDepartureSec(remainingCount, walk))
        : appendWalks(rides, listTargetWalksAt, () => arrivalSec);
  }
  return paths.reduce((best, path) => (comparePaths(path, best) < 0 ? path : best));
}
