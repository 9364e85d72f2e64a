/**
 * One round-based earliest-arrival search (RAPTOR: Delling, Pajor and Werneck, 2012), in either direction.
 * Times and positions are signed. Round `n` holds the best values that at most `n` rides achieve:
 *
 *   exitSecs        by stop: when the search gets off a vehicle there
 *   entrySecs       by stop: when it can get on the next vehicle there, after the transfer or the endpoint walk
 *   entryPositions  by chain pattern: the first position at which it got on
 *   targetSec       when it reaches the target endpoint
 *
 * The rounds of a search in the opposite direction prune this one. The two have opposite signs, so their paths can
 * join at a stop only if their times there sum to 0 or less.
 */
import { STOP_FLAGS } from "../schedule/flags.js";
import { memoizeByObject } from "../utils/collections.js";
import { findFirstChain, getEntrySec, getExitSec } from "./chainTimes.js";
import { FORWARD } from "./directions.js";
import { getChainGroups } from "./chainPatterns.js";
import { listTransfers } from "./transfers.js";

/** Greater than every time and position, and small enough for an Int32Array. */
export const UNREACHED = 2 ** 29;

function createRound({ schedule, chainPatterns }, value) {
  const stopSecs = new Int32Array(schedule.stops.length).fill(value);
  const entryPositions = new Int32Array(chainPatterns.length).fill(value);
  return { exitSecs: stopSecs, entrySecs: stopSecs, entryPositions, targetSec: value };
}

/** Read-only rounds: one that has reached nothing, and one that prunes nothing as the opposite round. */
const getEmptyRound = memoizeByObject((network) => createRound(network, UNREACHED));
const getUnboundedRound = memoizeByObject((network) => createRound(network, -UNREACHED));

/** Returns the chain patterns that lead from `stopIndexes` to the opposite search, and where each first does. */
function collectChainPatterns({ network, direction }, stopIndexes, oppositePositions) {
  const { firstVisitIndexes, nextVisitIndexes, sequenceIndexes, positions } = network.visitTable;
  const chainPatternIndexes = [];
  const startPositions = getEmptyRound(network).entryPositions.slice();
  for (let index = 0; index < stopIndexes.length; index++) {
    const firstVisitIndex = firstVisitIndexes[stopIndexes[index]];
    for (let visitIndex = firstVisitIndex; visitIndex >= 0; visitIndex = nextVisitIndexes[visitIndex]) {
      const chainPatternIndex = sequenceIndexes[visitIndex];
      const signedPosition = direction * positions[visitIndex];
      const startPosition = startPositions[chainPatternIndex];
      if (signedPosition >= startPosition || signedPosition + oppositePositions[chainPatternIndex] >= 0)
        continue;
      if (startPosition === UNREACHED) chainPatternIndexes.push(chainPatternIndex);
      startPositions[chainPatternIndex] = signedPosition;
    }
  }
  return { chainPatternIndexes, startPositions };
}

/** Returns the first exit at `position` that is `minExitSec` or later, among the chains from `startIndex` on. */
function findExitInWindow({ direction, minExitSec }, chains, startIndex, position) {
  for (let index = startIndex; index < chains.length; index++) {
    const exitSec = getExitSec(chains[index], position, direction);
    if (exitSec >= minExitSec) return exitSec;
  }
  return UNREACHED;
}

/**
 * Rides the earliest reachable of `chains` from `startPosition` until before `endPosition`, both unsigned. Returns the
 * signed position at which it first got on, or UNREACHED.
 */
function scanChains(scan, { stopIndexes, stopFlags }, chains, startPosition, endPosition) {
  const { direction, minExitSec, maxEntrySec } = scan.search;
  const { exitSecs } = scan.round;
  const { readySecs, previousExitSecs, oppositeEntrySecs, maxSec, exitStopIndexes } = scan;
  const noEntryFlag = direction === FORWARD ? STOP_FLAGS.noPickup : STOP_FLAGS.noDropOff;
  const noExitFlag = direction === FORWARD ? STOP_FLAGS.noDropOff : STOP_FLAGS.noPickup;
  let firstEntryPosition = UNREACHED;
  let chain = null;
  let chainIndex = chains.length;
  for (let position = startPosition; position !== endPosition; position += direction) {
    const stopIndex = stopIndexes[position];
    if (chain !== null && (stopFlags[position] & noExitFlag) === 0) {
      let exitSec = getExitSec(chain, position, direction);
      if (exitSec < minExitSec) exitSec = findExitInWindow(scan.search, chains, chainIndex + 1, position);
      if (exitSec <= maxSec && exitSec + oppositeEntrySecs[stopIndex] <= 0 && exitSec < exitSecs[stopIndex]) {
        if (exitSecs[stopIndex] === previousExitSecs[stopIndex]) exitStopIndexes.push(stopIndex);
        exitSecs[stopIndex] = exitSec;
      }
    }

    if (chainIndex === 0) continue;
    const readySec = readySecs[stopIndex];
    if (readySec > maxSec || readySec > getEntrySec(chains[chainIndex - 1], position, direction)) continue;
    if ((stopFlags[position] & noEntryFlag) !== 0) continue;
    const earlierIndex = findFirstChain(chains, position, direction, readySec);
    if (getEntrySec(chains[earlierIndex], position, direction) > maxEntrySec) continue;
    chainIndex = earlierIndex;
    chain = chains[chainIndex];
    if (firstEntryPosition === UNREACHED) firstEntryPosition = direction * position;
  }
  return firstEntryPosition;
}

/** Adds one ride from `stopIndexes` to `scan.round`, and lists the stops that it improves in `scan.exitStopIndexes`. */
function scanChainPatterns(scan, stopIndexes, oppositePositions) {
  const { network, direction } = scan.search;
  const { entryPositions } = scan.round;
  const { chainPatternIndexes, startPositions } = collectChainPatterns(
    scan.search,
    stopIndexes,
    oppositePositions,
  );
  for (const chainPatternIndex of chainPatternIndexes) {
    const chainPattern = network.chainPatterns[chainPatternIndex];
    const terminalPosition = direction === FORWARD ? chainPattern.stopIndexes.length - 1 : 0;
    const startPosition = Math.abs(startPositions[chainPatternIndex]);
    const endPosition =
      Math.abs(Math.min(terminalPosition, -oppositePositions[chainPatternIndex])) + direction;
    for (const chains of getChainGroups(network.schedule, chainPattern, direction)) {
      const entryPosition = scanChains(scan, chainPattern, chains, startPosition, endPosition);
      if (entryPosition < entryPositions[chainPatternIndex])
        entryPositions[chainPatternIndex] = entryPosition;
    }
  }
}

/** Adds one transfer from `scan.exitStopIndexes` to `scan.round`. Returns the stops that it improves. */
function relaxTransfers({ search, round, readySecs, exitStopIndexes }, oppositeExitSecs) {
  round.entrySecs = readySecs.slice();
  const { exitSecs, entrySecs } = round;
  const maxSec = Math.min(search.maxTargetSec, round.targetSec);
  const entryStopIndexes = [];
  for (let index = 0; index < exitStopIndexes.length; index++) {
    const exitSec = exitSecs[exitStopIndexes[index]];
    if (exitSec > maxSec) continue;
    const transfers = listTransfers(search.transferTable, exitStopIndexes[index]);
    for (let transferIndex = 0; transferIndex < transfers.length; transferIndex++) {
      const { stopIndex, durationSec } = transfers[transferIndex];
      const entrySec = exitSec + durationSec;
      const bestSec = entrySecs[stopIndex];
      if (entrySec >= bestSec || entrySec > maxSec || entrySec + oppositeExitSecs[stopIndex] > 0) continue;
      if (bestSec === readySecs[stopIndex]) entryStopIndexes.push(stopIndex);
      entrySecs[stopIndex] = entrySec;
    }
  }
  return entryStopIndexes;
}

function updateTarget({ targetWalks, maxTargetSec }, round) {
  for (const { stopIndex, durationSec } of targetWalks) {
    const targetSec = round.exitSecs[stopIndex] + durationSec;
    if (targetSec < round.targetSec && targetSec <= maxTargetSec) round.targetSec = targetSec;
  }
}

function createSourceRound({ network, sourceWalks }, startSec) {
  const { exitSecs, entryPositions } = getEmptyRound(network);
  const entrySecs = exitSecs.slice();
  for (const { stopIndex, durationSec } of sourceWalks) entrySecs[stopIndex] = startSec + durationSec;
  return { exitSecs, entrySecs, entryPositions, targetSec: UNREACHED };
}

/** The next round shares `entrySecs` until `relaxTransfers` copies it. The last round has no transfers. */
function createNextRound({ exitSecs, entrySecs, entryPositions, targetSec }) {
  return { exitSecs: exitSecs.slice(), entrySecs, entryPositions: entryPositions.slice(), targetSec };
}

/**
 * Returns rounds 0 to `roundCount` of a search that leaves its source at `startSec`, for paths of at most
 * `maxRideCount` rides. A round that `oppositeRounds` lacks prunes nothing.
 */
export function runRaptor(
  search,
  { startSec, maxRideCount, roundCount = maxRideCount, oppositeRounds = [] },
) {
  const getOppositeRound = (rideCount) => oppositeRounds[rideCount] ?? getUnboundedRound(search.network);
  const rounds = [createSourceRound(search, startSec)];
  let markedStopIndexes = search.sourceWalks.map((walk) => walk.stopIndex);
  for (let rideCount = 1; rideCount <= roundCount; rideCount++) {
    const previousRound = rounds[rideCount - 1];
    const remainingRideCount = maxRideCount - rideCount;
    const oppositeRound = getOppositeRound(remainingRideCount);
    const scan = {
      search,
      round: createNextRound(previousRound),
      readySecs: previousRound.entrySecs,
      previousExitSecs: previousRound.exitSecs,
      oppositeEntrySecs: oppositeRound.entrySecs,
      maxSec: Math.min(search.maxTargetSec, previousRound.targetSec),
      exitStopIndexes: [],
    };
    scanChainPatterns(scan, markedStopIndexes, getOppositeRound(remainingRideCount + 1).entryPositions);
    updateTarget(search, scan.round);
    if (remainingRideCount > 0) markedStopIndexes = relaxTransfers(scan, oppositeRound.exitSecs);
    rounds.push(scan.round);
  }
  return rounds;
}
