/**
 * A camera `{ scale, x, y }` maps content to the viewport: viewport point = content point × scale + (x, y).
 * `limits` is `{ bounds, viewport, minScale, maxScale }`. Gestures call the worklets on the UI thread. A worklet
 * is not hoisted, so each one must follow the worklets that it calls.
 */
import { getBoundsCenter } from "./geometry.js";

function clampValue(value, min, max) {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

/** Centers content that is shorter than the viewport, and otherwise keeps the viewport inside the content. */
function clampOffset(offset, contentStart, contentEnd, viewportLength) {
  "worklet";
  const minOffset = viewportLength - contentEnd;
  const maxOffset = 0 - contentStart;
  return minOffset > maxOffset ? (minOffset + maxOffset) / 2 : clampValue(offset, minOffset, maxOffset);
}

export function panCamera({ scale, x, y }, offset, { bounds, viewport }) {
  "worklet";
  return {
    scale,
    x: clampOffset(x + offset.x, bounds.left * scale, bounds.right * scale, viewport.width),
    y: clampOffset(y + offset.y, bounds.top * scale, bounds.bottom * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`. The content under `focalPoint` stays there unless `limits` prevent it. */
export function zoomCamera(camera, factor, focalPoint, limits) {
  "worklet";
  const scale = clampValue(camera.scale * factor, limits.minScale, limits.maxScale);
  const ratio = 1 - scale / camera.scale;
  const offset = { x: (focalPoint.x - camera.x) * ratio, y: (focalPoint.y - camera.y) * ratio };
  return panCamera({ scale, x: camera.x, y: camera.y }, offset, limits);
}

export function centerCamera(point, scale, viewport) {
  return { scale, x: viewport.width / 2 - point.x * scale, y: viewport.height / 2 - point.y * scale };
}

/** Returns the camera that shows all of `bounds`, at least `padding` from the viewport's edges. */
export function fitCamera(bounds, viewport, { padding = 0, maxScale = Infinity } = {}) {
  const scale = Math.min(
    maxScale,
    Math.max(1, viewport.width - 2 * padding) / (bounds.right - bounds.left),
    Math.max(1, viewport.height - 2 * padding) / (bounds.bottom - bounds.top),
  );
  return centerCamera(getBoundsCenter(bounds), scale, viewport);
}

export function transformPoint(camera, { x, y }) {
  return { x: x * camera.scale + camera.x, y: y * camera.scale + camera.y };
}

/** Returns the bounds of the content in the viewport. */
export function getVisibleBounds({ scale, x, y }, { width, height }) {
  return { left: -x / scale, top: -y / scale, right: (width - x) / scale, bottom: (height - y) / scale };
}
