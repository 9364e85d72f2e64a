/** Tests when the location adapter requests the permission, and how it reads the response. */
import * as Location from "expo-location";
import { createDeviceLocation } from "../../src/adapters/location.js";

jest.mock("expo-location", () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test.each([
  { permission: { android: { accuracy: "fine" } }, isApproximate: false },
  { permission: { ios: { accuracy: "reduced" } }, isApproximate: true },
])("does not request the granted permission $permission again", async ({ permission, isApproximate }) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...permission });

  expect(await createDeviceLocation().requestPermission()).toEqual({ isGranted: true, isApproximate });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([{ granted: false }, { granted: true, android: { accuracy: "coarse" } }])(
  "requests precise location when the permission is %j",
  async (permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: true,
      android: { accuracy: "fine" },
    });

    expect(await createDeviceLocation().requestPermission()).toEqual({
      isGranted: true,
      isApproximate: false,
    });
  },
);
