/** The cut of a shape to the part ridden. Points are written as "x,y" in meters. */
import { getProjection } from "../../src/maps/projection.js";
import { buildRidePath, cutShape } from "../../src/maps/ridePath.js";
import { buildSchedule } from "../support/feedBuilder.js";
import { buildLineTrip } from "../support/lineTrips.js";

function parsePoints(text) {
  return text.split(" ").map((pair) => {
    const [x, y] = pair.split(",").map(Number);
    return { x, y };
  });
}

function cutRide({ shape, stops }, fromStopPosition, toStopPosition) {
  const points = cutShape(parsePoints(shape), parsePoints(stops), fromStopPosition, toStopPosition);
  return points && points.map(({ x, y }) => `${Math.round(x)},${Math.round(y)}`).join(" ");
}

const loop = { shape: "0,0 1000,0 1000,1000 0,1000 0,0", stops: "0,0 1000,500 500,1000 0,0" };

test("a ride starts and ends on the shape, beside its stops", () => {
  expect(cutRide({ shape: "0,0 1000,0 1000,1000", stops: "200,10 990,600" }, 0, 1)).toBe(
    "200,0 1000,0 1000,600",
  );
});

test("two stops can share a segment", () => {
  expect(cutRide({ shape: "0,0 1000,0", stops: "100,5 400,5 900,5" }, 1, 2)).toBe("400,0 900,0");
});

test("a whole loop keeps all of its shape", () => {
  expect(cutRide(loop, 0, 3)).toBe("0,0 1000,0 1000,1000 0,1000 0,0");
});

test("the last stop of a loop is at the end of the shape", () => {
  expect(cutRide(loop, 2, 3)).toBe("500,1000 0,1000 0,0");
});

test("a ride through the turn of an out-and-back shape includes the turn", () => {
  const outAndBack = { shape: "0,0 1000,0 0,0", stops: "0,0 400,5 1000,0 400,-5 0,0" };

  expect(cutRide(outAndBack, 1, 3)).toBe("400,0 1000,0 400,0");
});

test("an outbound stop stays outbound when the inbound roadway is closer", () => {
  const dividedRoad = { shape: "0,0 1000,0 1000,20 0,20", stops: "0,0 300,15 700,0 1000,10 0,20" };

  expect(cutRide(dividedRoad, 1, 2)).toBe("300,0 700,0");
});

test("a stop 70 m from its roadway does not pull the next stops onto a nearer one", () => {
  const spiral = { shape: "0,0 1000,0 1000,200 0,200 0,50 1000,50", stops: "100,70 400,0 800,0" };
  expect(cutRide(spiral, 0, 2)).toBe("100,0 800,0");
});

test("a ride is cut from the middle of a shape with many points", () => {
  const shape = Array.from({ length: 100 }, (_value, index) => `${index * 100},0`).join(" ");
  expect(cutRide({ shape, stops: "0,0 2350,10 2450,10 9900,0" }, 1, 2)).toBe("2350,0 2400,0 2450,0");
});

test("repeated shape points are harmless", () => {
  expect(cutRide({ shape: "0,0 0,0 1000,0 1000,0", stops: "100,0 900,0" }, 0, 1)).toBe("100,0 900,0");
});

test("a shape that runs against the stops is rejected", () => {
  expect(cutRide({ shape: "5000,0 0,0", stops: "0,0 2500,0 5000,0" }, 0, 2)).toBeNull();
});

test("without a shape, a ride runs from stop to stop", async () => {
  const stopTimes = ["A", "B", "C"].map((stopId, index) => [stopId, `08:0${index}`]);
  const schedule = await buildSchedule({ trips: [{ stopTimes }] });

  const { points } = buildRidePath(schedule, { tripIndex: 0, fromStopPosition: 1 });

  const positions = points.map(getProjection(schedule).unprojectPoint);
  expect(positions.map(({ lat }) => lat.toFixed(3))).toEqual(["21.309", "21.318"]);
});

describe("a ride across the antimeridian", () => {
  const FEED = {
    stops: [
      { id: "A", lat: -16.8, lon: 179.995 },
      { id: "B", lat: -16.8, lon: -179.995 },
    ],
    trips: [buildLineTrip("AB")],
  };

  test("has its true length", async () => {
    const { points } = buildRidePath(await buildSchedule(FEED), { tripIndex: 0 });

    expect(Math.round(points[1].x - points[0].x)).toBe(1064);
  });

  test("converts back to the longitudes of its stops", async () => {
    const schedule = await buildSchedule(FEED);

    const { points } = buildRidePath(schedule, { tripIndex: 0 });

    const positions = points.map(getProjection(schedule).unprojectPoint);
    expect(positions.map(({ lon }) => lon.toFixed(3))).toEqual(["179.995", "-179.995"]);
  });
});
