/** Tests the itinerary search against a brute-force search on random networks. */
import fc from "fast-check";
import { findItineraries } from "../../src/routing/findItineraries.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { searchByBruteForce } from "./support/bruteForceSearch.js";
import { scenarioArbitrary } from "./support/randomNetworks.js";
import { createReferenceModel } from "./support/referenceModel.js";

const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 40, endOnFailure: true };

/** Calls `checkQuery({ schedule, model, query })` for each valid query of each generated network. */
function checkScenarios(checkQuery) {
  const property = fc.asyncProperty(scenarioArbitrary, async ({ description, queries }) => {
    const schedule = await buildSchedule(description);
    for (const query of queries) {
      const model = createReferenceModel(description, query);
      if (model.originId === null || model.originId !== model.destinationId)
        checkQuery({ schedule, model, query });
    }
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

/** Returns the transit legs in groups of one boarding each. */
function groupLegsByRide(legs) {
  const rides = [];
  for (const leg of legs.filter(({ type }) => type === "transit")) {
    if (leg.isContinuation) rides.at(-1).push(leg);
    else rides.push([leg]);
  }
  return rides;
}

/** Returns the model's calls from the boarding of a ride's first leg to the alighting of its last. */
function findRideCalls(schedule, model, rideLegs) {
  const [firstLeg, lastLeg] = [rideLegs[0], rideLegs.at(-1)];
  const createMatcher = (leg, stopPosition) => (call) =>
    call.tripId === schedule.trips.ids[leg.tripIndex] && call.stopPosition === stopPosition;
  const isBoarding = createMatcher(firstLeg, firstLeg.fromStopPosition);
  const isAlighting = createMatcher(lastLeg, lastLeg.toStopPosition);
  const { calls } = model.chains.find(
    (chain) => chain.serviceDay === firstLeg.serviceDay && chain.calls.some(isBoarding),
  );
  return calls.slice(calls.findIndex(isBoarding), calls.findIndex(isAlighting) + 1);
}

function describeLeg({ type, fromStop, toStop, departureAt, arrivalAt, line, distanceM }) {
  const detail = type === "walk" ? distanceM : line.id;
  return [fromStop?.id ?? null, toStop?.id ?? null, departureAt, arrivalAt, detail];
}

function describeWalk(fromStopId, toStopId, departureAt, { durationMs, distanceM }) {
  return [fromStopId, toStopId, departureAt, departureAt + durationMs, expect.closeTo(distanceM)];
}

function describeTrips(calls) {
  return [...new Set(calls.map((call) => call.tripId))].map((tripId) => {
    const from = calls.find((call) => call.tripId === tripId);
    const to = calls.findLast((call) => call.tripId === tripId);
    return [from.stopId, to.stopId, from.departureAt, to.arrivalAt, from.lineId];
  });
}

/** Checks that the model permits each ride and transfer, and that the legs have the model's stops and times. */
function checkLegs(schedule, model, { legs, departureAt, arrivalAt, transferCount }) {
  const rides = groupLegsByRide(legs).map((rideLegs) => findRideCalls(schedule, model, rideLegs));
  const expectedLegs = [];
  rides.forEach((calls, index) => {
    const boarding = calls[0];
    expect([boarding.canBoard, calls.at(-1).canAlight]).toEqual([true, true]);
    expect(boarding.departureAt).toBeLessThanOrEqual(model.windowEndAt);
    if (index > 0) {
      const alighting = rides[index - 1].at(-1);
      const transfer = model.findTransfer(alighting.stopId, boarding.stopId);
      expect(boarding.departureAt).toBeGreaterThanOrEqual(alighting.arrivalAt + transfer.totalMs);
      if (alighting.stopId !== boarding.stopId) {
        expectedLegs.push(describeWalk(alighting.stopId, boarding.stopId, alighting.arrivalAt, transfer));
      }
    } else if (model.getRootId(boarding.stopId) !== model.originId) {
      const walk = model.findOriginWalk(boarding.stopId);
      expectedLegs.push(
        describeWalk(model.originId, boarding.stopId, boarding.departureAt - walk.durationMs, walk),
      );
    }
    expectedLegs.push(...describeTrips(calls));
  });
  const lastCall = rides.at(-1).at(-1);
  if (model.getRootId(lastCall.stopId) !== model.destinationId) {
    const walk = model.findDestinationWalk(lastCall.stopId);
    expectedLegs.push(describeWalk(lastCall.stopId, model.destinationId, lastCall.arrivalAt, walk));
  }

  expect(legs.map(describeLeg)).toEqual(expectedLegs);
  expect([departureAt, arrivalAt, transferCount]).toEqual([
    legs[0].departureAt,
    legs.at(-1).arrivalAt,
    rides.length - 1,
  ]);
}

describe("findItineraries on random networks", () => {
  test("returns the triples and the least walking that a brute-force search finds", () =>
    checkScenarios(({ schedule, model, query }) => {
      const expectedItineraries = searchByBruteForce(model, query).map((result) => ({
        ...result,
        walkDistanceM: expect.closeTo(result.walkDistanceM),
      }));

      expect(findItineraries(schedule, query)).toMatchObject(expectedItineraries);
    }));

  test("returns legs that match their trips and obey the boarding and transfer rules", () =>
    checkScenarios(({ schedule, model, query }) => {
      findItineraries(schedule, query).forEach((itinerary) => checkLegs(schedule, model, itinerary));
    }));
});
