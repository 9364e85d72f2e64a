/** Selects what the network map draws for one camera. All coordinates of a scene are viewport points. */
import { formatLineName, formatName } from "../utils/displayNames.js";
import { getVisibleBounds, transformPoint } from "./camera.js";
import { containsPoint, getPointDistance, interpolatePoint } from "./geometry.js";
import { createLabelLayout } from "./labelLayout.js";
import { cullPolylines } from "./polylines.js";

// Stops, and then their names, appear once consecutive stops are typically this many points apart.
const MIN_MARKER_SPACING = 24;
const MIN_NAME_SPACING = 70;
/** A network with no more stops than this shows them and their names at every scale. */
const SMALL_NETWORK_STOP_COUNT = 30;
/** With more lines than this in view, a label could not show which line it names. */
const MAX_LABELLED_PATH_COUNT = 85;
const LINE_LABEL_OPTIONS = { maxCount: 18, margin: 12 };
/** At street level, most of the room is for stop names. */
const STREET_LINE_LABEL_OPTIONS = { maxCount: 7, margin: 3 };
const LINE_LABEL_FRACTIONS = [0.5, 0.3, 0.7, 0.1, 0.9];
const LANDMARK_LABEL_MARGIN = 18;
const TAP_RADIUS = 22;

export const RIDER_RADIUS = 10;

export function listVisibleStops(network, camera, viewport) {
  const visibleBounds = getVisibleBounds(camera, viewport);
  return network.stops
    .filter((point) => containsPoint(visibleBounds, point))
    .map((point) => ({ stop: point.stop, ...transformPoint(camera, point) }));
}

function isStreetLevel(network, camera) {
  return network.stopSpacingM * camera.scale >= MIN_NAME_SPACING;
}

/** Returns a label for each of `stops` whose name fits. */
export function addStopLabels(layout, stops, radius) {
  return stops.flatMap((point) => {
    const label = layout.addMarkerLabel(formatName(point.stop.name), point, radius);
    return label ? [{ ...label, stop: point.stop }] : [];
  });
}

/** Returns labels for the landmarks that fit. They orient the rider on a map that has no coast or streets. */
export function addLandmarkLabels(layout, network, camera) {
  return network.landmarks.flatMap(
    (landmark) =>
      layout.addCenteredLabel(landmark.name, [transformPoint(camera, landmark)], LANDMARK_LABEL_MARGIN) ?? [],
  );
}

/** Returns a label on the longest visible part of each of `paths` that has room for one. */
export function addLineLabels(layout, paths, { maxCount, margin } = LINE_LABEL_OPTIONS) {
  const labels = [];
  for (const { line, parts } of paths) {
    if (labels.length === maxCount) break;
    const points = parts.reduce((longest, part) => (part.length > longest.length ? part : longest));
    const candidates = LINE_LABEL_FRACTIONS.map((fraction) => {
      const offset = fraction * (points.length - 1);
      return interpolatePoint(points[Math.floor(offset)], points[Math.ceil(offset)], offset % 1);
    });
    const label = layout.addCenteredLabel(formatLineName(line), candidates, margin);
    if (label) labels.push({ ...label, line });
  }
  return labels;
}

/** Returns `{ line, parts }` for each of `lines` that is visible. */
export function listVisiblePaths(lines, camera, viewport) {
  return lines
    .map(({ line, polylines }) => ({ line, parts: cullPolylines(polylines, camera, viewport) }))
    .filter(({ parts }) => parts.length > 0);
}

/** Returns `{ paths, stops, labels, riderPoint, stopRadius, lineWidth }`. No label overlaps `reservedBounds`. */
export function buildNetworkScene(network, { camera, viewport, textScale, riderPoint, reservedBounds = [] }) {
  const hasNames = network.stops.length <= SMALL_NETWORK_STOP_COUNT || isStreetLevel(network, camera);
  const hasMarkers = hasNames || network.stopSpacingM * camera.scale >= MIN_MARKER_SPACING;
  const stopRadius = hasNames ? 5.5 : 3;
  const paths = listVisiblePaths(network.lines, camera, viewport);
  const stops = hasMarkers ? listVisibleStops(network, camera, viewport) : [];

  const layout = createLabelLayout(viewport, textScale);
  reservedBounds.forEach(layout.reserveBounds);
  const riderMarker = riderPoint && transformPoint(camera, riderPoint);
  if (riderMarker) layout.reserveMarker(riderMarker, RIDER_RADIUS);
  if (hasNames) stops.forEach((point) => layout.reserveMarker(point, stopRadius));
  const labelledPaths = paths.length > MAX_LABELLED_PATH_COUNT ? [] : [...paths].reverse();
  const labels = hasNames
    ? [
        ...addLineLabels(layout, labelledPaths, STREET_LINE_LABEL_OPTIONS),
        ...addStopLabels(layout, stops, stopRadius),
      ]
    : [...addLandmarkLabels(layout, network, camera), ...addLineLabels(layout, labelledPaths)];
  return { paths, stops, labels, riderPoint: riderMarker, stopRadius, lineWidth: hasNames ? 4 : 2 };
}

/** Returns the stop whose label contains `point`, or else the nearest one within the tap radius, or null. */
export function findStopAtPoint(scene, point) {
  const label = scene.labels.find(({ stop, bounds }) => stop && containsPoint(bounds, point));
  if (label) return label.stop;
  let nearest = { stop: null, distance: TAP_RADIUS };
  for (const marker of scene.stops) {
    const distance = getPointDistance(marker, point);
    if (distance <= nearest.distance) nearest = { stop: marker.stop, distance };
  }
  return nearest.stop;
}
