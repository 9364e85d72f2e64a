/** Frames the pins, rides and walks of a mini map, and selects what its drawn version shows. */
import { groupByKey } from "../utils/collections.js";
import { fitCamera, transformPoint } from "./camera.js";
import { getBounds, getPointDistance } from "./geometry.js";
import { createLabelLayout } from "./labelLayout.js";
import {
  addLandmarkLabels,
  addLineLabels,
  addStopLabels,
  listVisiblePaths,
  listVisibleStops,
} from "./networkScene.js";
import { createPolyline } from "./polylines.js";
import { getProjection } from "./projection.js";

export const PIN_RADIUS = 9;
export const MINOR_STOP_RADIUS = 3.5;

/** `maxScale`, in points per meter, shows a few blocks around a single pin. */
const FRAME_OPTIONS = { padding: 26, maxScale: 0.45 };
const LINE_LABEL_OPTIONS = { maxCount: Infinity, margin: 3 };
const MAX_NEARBY_LABEL_COUNT = 4;
const MIN_RIDE_STOP_SPACING = 12;

/** Returns the camera that shows all of the content, which must not be empty. */
export function frameMiniMap(schedule, { pins, ridePaths, walks }, viewport) {
  const positions = [...pins.map((pin) => pin.position), ...walks.flatMap(({ from, to }) => [from, to])];
  const points = [
    ...positions.map(getProjection(schedule).projectPosition),
    ...ridePaths.flatMap((path) => path.points),
  ];
  return fitCamera(getBounds(points), viewport, FRAME_OPTIONS);
}

/** Returns the stops of a ride, or none if they are too close to tell apart. */
function listRideStops({ stopPoints }, camera) {
  const points = stopPoints.map((point) => transformPoint(camera, point));
  const length = points
    .slice(1)
    .reduce((sum, point, index) => sum + getPointDistance(points[index], point), 0);
  return length >= MIN_RIDE_STOP_SPACING * (points.length - 1) ? points : [];
}

/** Returns the scene in viewport points. `network` is the background, and is undefined until it has loaded. */
export function buildMiniMapScene(schedule, content, { network, viewport, textScale }) {
  const camera = frameMiniMap(schedule, content, viewport);
  const transformPosition = (position) =>
    transformPoint(camera, getProjection(schedule).projectPosition(position));
  const pins = content.pins.map(({ kind, label, position }) => ({
    kind,
    label,
    ...transformPosition(position),
  }));
  const rideLines = content.ridePaths.map(({ line, points }) => ({
    line,
    polylines: [createPolyline(points)],
  }));
  const paths = listVisiblePaths(rideLines, camera, viewport);
  const hasNearbyStops = network && paths.length === 0 && camera.scale === FRAME_OPTIONS.maxScale;
  const nearbyStops = (hasNearbyStops ? listVisibleStops(network, camera, viewport) : []).filter((point) =>
    pins.every((pin) => getPointDistance(pin, point) > PIN_RADIUS),
  );

  const layout = createLabelLayout(viewport, textScale);
  for (const pin of pins) layout.reserveMarker(pin, PIN_RADIUS);
  // The screen around the map already names a single line.
  const linePaths = [...groupByKey(paths, (path) => path.line).values()].map(([firstPath]) => firstPath);
  const lineLabels = linePaths.length > 1 ? addLineLabels(layout, linePaths, LINE_LABEL_OPTIONS) : [];
  // No name may cover a ride.
  for (const point of paths.flatMap((path) => path.parts.flat())) layout.reserveMarker(point, 1);
  const pinLabels = pins
    .filter((pin) => pin.label)
    .sort((left, right) => Number(left.kind === "transfer") - Number(right.kind === "transfer"))
    .flatMap((pin) => layout.addMarkerLabel(pin.label, pin, PIN_RADIUS) ?? []);
  for (const point of nearbyStops) layout.reserveMarker(point, MINOR_STOP_RADIUS);
  const nearbyLabels = [
    ...addStopLabels(layout, nearbyStops, MINOR_STOP_RADIUS),
    ...(network && !hasNearbyStops ? addLandmarkLabels(layout, network, camera) : []),
  ]
    .filter(({ text }) => pins.every((pin) => pin.label !== text))
    .slice(0, MAX_NEARBY_LABEL_COUNT)
    .map((label) => ({ ...label, isMuted: true }));

  return {
    backgroundParts: listVisiblePaths(network?.lines ?? [], camera, viewport).flatMap((path) => path.parts),
    nearbyStops,
    paths,
    rideStops: content.ridePaths.flatMap((ridePath) => listRideStops(ridePath, camera)),
    walkParts: content.walks.map(({ from, to }) => [transformPosition(from), transformPosition(to)]),
    pins,
    labels: [...pinLabels, ...lineLabels, ...nearbyLabels],
  };
}
