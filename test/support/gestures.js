/** Drives gestures and layout in screen tests, through the real gesture-handler and reanimated. */
import { act, screen } from "@testing-library/react-native";
import { GestureDetector, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

const DEFAULT_LAYOUT = { x: 0, y: 0, width: 390, height: 400 };
// The library's defaults start a pinch at scale 2 and a pan at 100 points.
const START_VALUES = { scale: 1, translationX: 0 };

/**
 * Sends a layout event to every mounted view that listens for one. Jest has no layout engine, and a bottom sheet
 * neither opens nor closes until its container, handle and content have a size.
 */
export async function fireLayoutEvents(layout = {}) {
  const event = { nativeEvent: { layout: { ...DEFAULT_LAYOUT, ...layout } }, persist() {} };
  const views = screen.root.findAll(({ type, props }) => typeof type === "string" && props.onLayout);
  await act(async () => views.forEach(({ props }) => props.onLayout(event)));
}

async function performGesture(gesture, values) {
  await act(async () => {
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...START_VALUES },
      { state: State.ACTIVE, ...values },
      { state: State.END, ...values },
    ]);
  });
}

/** Performs the gesture that has `.withTestId(testId)`. It ends with `values`, such as `{ scale: 3 }`. */
export function fireGesture(testId, values = {}) {
  return performGesture(getByGestureTestId(testId), values);
}

/** Drags `element` by `translationX` with the pan gesture of its nearest ancestor, such as a swipeable row. */
export function fireSwipe(element, translationX) {
  for (let ancestor = element; ancestor; ancestor = ancestor.parent) {
    const gestures = ancestor.type === GestureDetector ? ancestor.props.gesture.toGestureArray() : [];
    const panGesture = gestures.find(({ handlerName }) => handlerName === "PanGestureHandler");
    if (panGesture) {
      return performGesture(panGesture, { translationX });
    }
  }
  throw new Error("element has no ancestor with a pan gesture");
}
