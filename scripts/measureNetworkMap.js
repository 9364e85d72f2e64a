/** Prints what the bus network map draws at each zoom level. The argument is the path of a GTFS zip. */
import polyline from "@mapbox/polyline";
import { createFileContext } from "../dev/cli/fileContext.js";
import { centerCamera, fitCamera } from "../src/maps/camera.js";
import { createNetworkBuilder, listNetworkShapes } from "../src/maps/networkGeometry.js";
import { buildNetworkScene } from "../src/maps/networkScene.js";
import { listStopVisits } from "../src/schedule/lookup.js";
import { readFeedFile } from "../src/services/feedFile.service.js";

const MODE = "bus";
const VIEWPORT = { width: 390, height: 580 };
const ZOOM_FACTORS = [1, 2, 4, 8, 16, 32, 64, 128, 256];
const RUN_COUNT = 21;

function measureScene(network, camera) {
  let scene;
  const durationsMs = Array.from({ length: RUN_COUNT }, () => {
    const startMs = performance.now();
    scene = buildNetworkScene(network, { camera, viewport: VIEWPORT });
    return performance.now() - startMs;
  }).sort((left, right) => left - right);
  return {
    widthM: Math.round(VIEWPORT.width / camera.scale),
    lineCount: scene.paths.length,
    pointCount: scene.paths.flatMap((path) => path.parts.flat()).length,
    stopCount: scene.stops.length,
    labelCount: scene.labels.length,
    medianMs: Number(durationsMs[Math.floor(RUN_COUNT / 2)].toFixed(2)),
  };
}

const [feedPath] = process.argv.slice(2);
if (!feedPath) throw new Error("Usage: node scripts/measureNetworkMap.js <feed.zip>");
const { context, path } = createFileContext(feedPath);
const { schedule, shapes } = await readFeedFile(context, path);
const query = { mode: MODE, day: schedule.feed.firstServiceDay };

const startMs = performance.now();
const builder = createNetworkBuilder(schedule, query);
for (const { pattern, shapeIndex } of listNetworkShapes(schedule, query)) {
  builder.addShape(pattern, shapeIndex < 0 ? null : polyline.decode(shapes[shapeIndex]));
}
const network = builder.buildNetwork();
console.log(`Built the network in ${Math.round(performance.now() - startMs)} ms`);

// Zoomed views center on the stop with the most patterns, where the network is densest.
const countVisits = ({ stop }) => listStopVisits(schedule, { stopId: stop.id, mode: MODE }).length;
const busiestStop = network.stops.reduce((best, other) =>
  countVisits(other) > countVisits(best) ? other : best,
);
const fullCamera = fitCamera(network.bounds, VIEWPORT);
console.table(
  ZOOM_FACTORS.map((zoomFactor) => {
    const camera =
      zoomFactor === 1 ? fullCamera : centerCamera(busiestStop, fullCamera.scale * zoomFactor, VIEWPORT);
    return { zoomFactor, ...measureScene(network, camera) };
  }),
);
