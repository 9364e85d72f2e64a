/** Tests that the device adapters load, and that the test adapters implement all of their interface. */
import { createDeviceAdapters } from "../../src/adapters/createDeviceAdapters.js";
import { FAKE_VIEWS } from "../support/fakeViews.js";
import { createTestAdapters } from "../support/testAdapters.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-webview", () => ({ WebView: () => null }));

function listMemberPaths(adapters) {
  return Object.entries(adapters)
    .filter(([adapterName]) => adapterName !== "catalog")
    .flatMap(([adapterName, adapter]) => Object.keys(adapter ?? {}).map((name) => `${adapterName}.${name}`));
}

test("every member of a device adapter has a counterpart in the test adapters", () => {
  const testMemberPaths = listMemberPaths(createTestAdapters({ views: FAKE_VIEWS }));

  const deviceMemberPaths = listMemberPaths(createDeviceAdapters());

  expect(deviceMemberPaths).toContain("database.openDatabase");
  expect(deviceMemberPaths.filter((path) => !testMemberPaths.includes(path))).toEqual([]);
});
