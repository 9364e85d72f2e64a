/** Tests how the connectivity adapter reads NetInfo's states. */
import NetInfo from "@react-native-community/netinfo";
import { createDeviceConnectivity } from "../../src/adapters/connectivity.js";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

function emitState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

test("turns off NetInfo's reachability requests", () => {
  createDeviceConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test("is online before NetInfo reports a state", () => {
  expect(createDeviceConnectivity().isOnline()).toBe(true);
});

test.each([
  [{ type: "none", isConnected: false }, false],
  [{ type: "unknown", isConnected: false }, true],
  [{ type: "wifi", isConnected: true, isInternetReachable: false }, true],
])("maps %j to isOnline %s", (state, expectedIsOnline) => {
  const connectivity = createDeviceConnectivity();

  emitState(state);

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

test("notifies a listener only when the value changes", () => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);

  emitState({ type: "wifi", isConnected: true });
  emitState({ type: "none", isConnected: false });
  emitState({ type: "cellular", isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
