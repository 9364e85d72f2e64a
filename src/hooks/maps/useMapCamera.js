/** The pan and zoom state that the network map and the system map viewer share. */
import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { panCamera, zoomCamera } from "../../maps/camera.js";

const ZOOM_STEP = 2;
const DOUBLE_TAP_ZOOM_STEP = 2.5;
const DOUBLE_TAP_DELAY_MS = 250;
const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const ANIMATION_OPTIONS = { duration: 180, easing: Easing.out(Easing.cubic) };
const ZERO_OFFSET = { x: 0, y: 0 };

/** Pinch and pan each apply the change since their last event, so they compose in any order on the UI thread. */
function createDragGesture(testId, liveCamera, limits, setCamera) {
  const commitCamera = () => {
    "worklet";
    scheduleOnRN(setCamera, liveCamera.get());
  };
  const pinch = Gesture.Pinch()
    .withTestId(`${testId}-pinch`)
    .onChange((event) => {
      "worklet";
      const focalPoint = { x: event.focalX, y: event.focalY };
      liveCamera.set(zoomCamera(liveCamera.get(), event.scaleChange, focalPoint, limits));
    })
    .onEnd(commitCamera);
  const pan = Gesture.Pan()
    .withTestId(`${testId}-pan`)
    .averageTouches(true)
    .onChange((event) => {
      "worklet";
      liveCamera.set(panCamera(liveCamera.get(), { x: event.changeX, y: event.changeY }, limits));
    })
    .onEnd(commitCamera);
  return Gesture.Simultaneous(pinch, pan);
}

function createTapGesture(testId, onTap) {
  return Gesture.Tap()
    .withTestId(testId)
    .runOnJS(true)
    .onEnd(({ x, y }, isSuccess) => {
      if (isSuccess) onTap({ x, y });
    });
}

/**
 * `liveCamera` follows a gesture on the UI thread. `camera` is its value at the end of the last gesture, and is
 * what a map draws. `testId` is the prefix of the gestures' test ids.
 */
export function useMapCamera({ initialCamera, limits, testId }) {
  const [camera, setCamera] = useState(initialCamera);
  const liveCamera = useSharedValue(initialCamera);
  const center = { x: limits.viewport.width / 2, y: limits.viewport.height / 2 };
  const canZoomIn = camera.scale < limits.maxScale;

  function animateCamera(nextCamera) {
    liveCamera.set(withTiming(nextCamera, ANIMATION_OPTIONS));
    setCamera(nextCamera);
  }

  function moveCamera(targetCamera) {
    const nextCamera = panCamera(targetCamera, ZERO_OFFSET, limits);
    liveCamera.set(nextCamera);
    setCamera(nextCamera);
  }

  /** Zooms in on `point` or, at the largest scale, all the way out. */
  function handleDoubleTap(point) {
    animateCamera(zoomCamera(camera, canZoomIn ? DOUBLE_TAP_ZOOM_STEP : 0, point, limits));
  }

  /** `onTap` is optional and receives a viewport point. */
  function createGesture(onTap) {
    const doubleTap = createTapGesture(`${testId}-double-tap`, handleDoubleTap)
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE);
    const tap = createTapGesture(`${testId}-tap`, onTap)
      .maxDistance(MAX_TAP_DISTANCE)
      .enabled(Boolean(onTap));
    return Gesture.Race(
      createDragGesture(testId, liveCamera, limits, setCamera),
      Gesture.Exclusive(doubleTap, tap),
    );
  }

  return {
    camera,
    liveCamera,
    viewport: limits.viewport,
    canZoomIn,
    canZoomOut: camera.scale > limits.minScale,
    createGesture,
    moveCamera,
    panByOffset: (offset) => animateCamera(panCamera(camera, offset, limits)),
    increaseZoom: () => animateCamera(zoomCamera(camera, ZOOM_STEP, center, limits)),
    decreaseZoom: () => animateCamera(zoomCamera(camera, 1 / ZOOM_STEP, center, limits)),
  };
}
