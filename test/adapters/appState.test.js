/** Tests how the app state adapter reads React Native's states. */
import { AppState } from "react-native";
import { createDeviceAppState } from "../../src/adapters/appState.js";

test("counts the inactive state as the foreground", () => {
  const listener = jest.fn();
  createDeviceAppState().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ["inactive", "active", "inactive", "background", "active"].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
