/** What the network map draws: deduplication, simplification, culling and labels. */
import fc from "fast-check";
import { centerCamera } from "../../src/maps/camera.js";
import { containsBounds, createBounds, hasOverlap } from "../../src/maps/geometry.js";
import { createNetworkBuilder } from "../../src/maps/networkGeometry.js";
import { buildNetworkScene, findStopAtPoint } from "../../src/maps/networkScene.js";
import { createPolyline, cullPolylines } from "../../src/maps/polylines.js";
import { buildSchedule } from "../support/feedBuilder.js";

const viewport = { width: 400, height: 400 };
const identityCamera = { scale: 1, x: 0, y: 0 };
/** 10 km long, with a 30 m sidestep every 100 m. */
const zigzagPoints = Array.from({ length: 101 }, (_value, index) => ({
  x: index * 100,
  y: (index % 2) * 30,
}));

function createStopNetwork(points) {
  const stops = points.map((point, index) => ({ ...point, stop: { name: `Stop number ${index}` } }));
  return { lines: [], stops, landmarks: [], stopSpacingM: 100 };
}

function countDrawnPoints(points, camera) {
  return cullPolylines([createPolyline(points)], camera, viewport).flat().length;
}

test("a street that a line serves in both directions is drawn once", async () => {
  const schedule = await buildSchedule({
    trips: [
      {
        stopTimes: [
          ["A", "08:00"],
          ["B", "08:10"],
        ],
      },
    ],
  });
  const shape = [21.3, 21.305, 21.309].map((lat) => [lat, -157.85]);
  const builder = createNetworkBuilder(schedule, { mode: "bus", day: schedule.feed.firstServiceDay });

  builder.addShape(schedule.patterns[0], shape);
  builder.addShape(schedule.patterns[0], [...shape].reverse());

  expect(builder.buildNetwork().lines[0].polylines).toHaveLength(1);
});

test("detail smaller than a point is not drawn", () => {
  expect(countDrawnPoints(zigzagPoints, { scale: 0.02, x: 0, y: 0 })).toBe(2);
});

test("segments outside the viewport are not drawn", () => {
  expect(countDrawnPoints(zigzagPoints, identityCamera)).toBe(6);
});

test("a long visible polyline is drawn as one part", () => {
  const parts = cullPolylines([createPolyline(zigzagPoints)], { scale: 0.04, x: 0, y: 0 }, viewport);

  expect(parts.map((part) => part.length)).toEqual([101]);
});

test("a polyline that leaves the viewport and returns is drawn as two parts", () => {
  const returnPoints = zigzagPoints.map(({ x, y }) => ({ x, y: y + 200 })).reverse();

  const parts = cullPolylines([createPolyline([...zigzagPoints, ...returnPoints])], identityCamera, viewport);

  expect(parts.map((part) => part.length)).toEqual([6, 6]);
});

test("a segment that crosses the viewport is drawn although both ends are outside", () => {
  expect(
    countDrawnPoints(
      [
        { x: -900, y: 200 },
        { x: 900, y: 200 },
      ],
      identityCamera,
    ),
  ).toBe(2);
});

test.each([
  { scale: 0.1, expected: { hasStops: false, hasNames: false } },
  { scale: 0.3, expected: { hasStops: true, hasNames: false } },
  { scale: 1, expected: { hasStops: true, hasNames: true } },
])("at scale $scale, a large network has $expected", ({ scale, expected }) => {
  const camera = centerCamera({ x: 5000, y: 0 }, scale, viewport);

  const { stops, labels } = buildNetworkScene(createStopNetwork(zigzagPoints), { camera, viewport });

  expect({ hasStops: stops.length > 0, hasNames: labels.length > 0 }).toEqual(expected);
});

test("labels stay in the viewport and overlap neither each other nor the controls", () => {
  const coordinate = fc.integer({ min: 0, max: 400 });
  const controlBounds = { left: 340, top: 240, right: 400, bottom: 400 };
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 30, maxLength: 60 }),
      (points) => {
        const options = { camera: identityCamera, viewport, reservedBounds: [controlBounds] };

        const labelBounds = buildNetworkScene(createStopNetwork(points), options).labels.map(
          (label) => label.bounds,
        );

        expect(labelBounds.length).toBeGreaterThan(0);
        for (const bounds of labelBounds) {
          expect(containsBounds(createBounds(viewport), bounds)).toBe(true);
          expect([controlBounds, ...labelBounds].filter((other) => hasOverlap(bounds, other))).toEqual([
            bounds,
          ]);
        }
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test("a tap selects the nearest stop within 22 points", () => {
  const scene = {
    labels: [],
    stops: [
      { stop: "A", x: 100, y: 100 },
      { stop: "B", x: 120, y: 100 },
    ],
  };

  expect(findStopAtPoint(scene, { x: 112, y: 100 })).toBe("B");
  expect(findStopAtPoint(scene, { x: 143, y: 100 })).toBeNull();
});
