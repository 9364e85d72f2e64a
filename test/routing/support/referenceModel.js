/** The routing rules, stated directly over a feed description. It shares no code with src/. */
import { DateTime } from "luxon";

function parseTimeMs(time) {
  const [hours, minutes, seconds] = time.split(":").map(Number);
  return ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

function measureDistanceM(from, to) {
  const convertToRadians = (degrees) => (degrees * Math.PI) / 180;
  const getHaversine = (degrees) => Math.sin(convertToRadians(degrees) / 2) ** 2;
  const cosineProduct = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = getHaversine(to.lat - from.lat) + cosineProduct * getHaversine(to.lon - from.lon);
  return 2 * 6_371_000 * Math.asin(Math.sqrt(haversine));
}

function listTripCalls(trip, dayStartAt) {
  return trip.stopTimes.map(([stopId, arrival, { departure, pickupType, dropOffType }], stopPosition) => ({
    tripId: trip.id,
    lineId: trip.lineId,
    stopId,
    stopPosition,
    arrivalAt: dayStartAt + parseTimeMs(arrival),
    departureAt: dayStartAt + parseTimeMs(departure),
    canBoard: pickupType !== 1 && stopPosition < trip.stopTimes.length - 1,
    canAlight: dropOffType !== 1 && stopPosition > 0,
  }));
}

/** Returns the stay-on-board chains of one service day. The description lists a block's trips in a row, by time. */
function listDayChains({ trips, services }, modes, noon) {
  const serviceDay = Date.parse(noon.toISODate()) / 86_400_000;
  const chains = [];
  for (const trip of trips) {
    if (services.find(({ id }) => id === trip.serviceId).weekdays?.[noon.weekday - 1] === "0") continue;
    const calls = listTripCalls(trip, noon.toMillis() - 12 * 3_600_000);
    const mode = trip.lineId.toLowerCase();
    const chain = chains.at(-1);
    const layoverMs = calls[0].departureAt - chain?.calls.at(-1).arrivalAt;
    const isContinuation =
      trip.blockId !== "" &&
      trip.blockId === chain?.blockId &&
      mode === chain.mode &&
      calls[0].stopId === chain.calls.at(-1).stopId &&
      layoverMs >= 0 &&
      layoverMs < 120_000;
    if (isContinuation) chain.calls.push(...calls);
    else chains.push({ blockId: trip.blockId, mode, serviceDay, calls });
  }
  return chains.filter((chain) => modes.includes(chain.mode));
}

/** Returns the chains, the window and the walks of `query`. A walk is `{ distanceM, durationMs }`, or null. */
export function createReferenceModel(description, query) {
  const getStop = (stopId) => description.stops.find(({ id }) => id === stopId);
  const getRootId = (stopId) => getStop(stopId).parentId || stopId;
  const createWalk = (distanceM) => ({
    distanceM,
    durationMs: Math.ceil(distanceM / query.walkingSpeedMps) * 1000,
  });

  function findEndpointWalk(rootId, position, stopId) {
    if (getRootId(stopId) === rootId) return createWalk(0);
    if (rootId !== null && query.endpointWalkM === 0) return null;
    const distanceM = measureDistanceM(position ?? getStop(rootId), getStop(stopId));
    return distanceM <= query.endpointWalkM ? createWalk(distanceM) : null;
  }

  function findTransfer(fromStopId, toStopId) {
    const distanceM = measureDistanceM(getStop(fromStopId), getStop(toStopId));
    if (distanceM > 200 && getRootId(fromStopId) !== getRootId(toStopId)) return null;
    const rows = description.transfers.filter(
      (row) =>
        row.fromLineId === "" &&
        [fromStopId, getRootId(fromStopId)].includes(row.fromStopId) &&
        [toStopId, getRootId(toStopId)].includes(row.toStopId),
    );
    if (rows.some((row) => row.transferType === 3)) return null;
    const minimumsMs = rows.filter((row) => row.transferType === 2).map((row) => row.minTransferSec * 1000);
    const walk = createWalk(distanceM);
    return { ...walk, totalMs: Math.max(walk.durationMs + 120_000, ...minimumsMs) };
  }

  const originId = query.fromPosition ? null : getRootId(query.fromStopId);
  const destinationId = query.toPosition ? null : getRootId(query.toStopId);
  const windowStartAt = query.departAfter ?? query.arriveBy - query.windowSec * 1000;
  const noon = DateTime.fromMillis(windowStartAt, { zone: description.timezone })
    .startOf("day")
    .set({ hour: 12 });
  return {
    originId,
    destinationId,
    getRootId,
    stopIds: description.stops.map(({ id }) => id),
    windowStartAt,
    windowEndAt: windowStartAt + query.windowSec * 1000,
    chains: [-3, -2, -1, 0, 1].flatMap((days) =>
      listDayChains(description, query.modes, noon.plus({ days })),
    ),
    findOriginWalk: (stopId) => findEndpointWalk(originId, query.fromPosition, stopId),
    findDestinationWalk: (stopId) => findEndpointWalk(destinationId, query.toPosition, stopId),
    findTransfer,
  };
}
