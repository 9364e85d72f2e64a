/** Tests the permission errors and the timeout of a location fix. */
import { getCurrentPosition } from "../../src/services/location.service.js";
import { createTestAdapters } from "../support/testAdapters.js";
import { waitUntil } from "../support/waitUntil.js";

test("returns the fix and leaves no timer", async () => {
  const adapters = createTestAdapters();
  adapters.location.setPosition({ lat: 21.3, lon: -157.85, accuracyM: 5 });

  expect(await getCurrentPosition({ adapters })).toEqual({ lat: 21.3, lon: -157.85, accuracyM: 5 });
  expect(adapters.clock.getTimerCount()).toBe(0);
});

test.each([
  ["LOCATION_SERVICES_OFF", false, { isGranted: false }],
  ["LOCATION_DENIED", true, { isGranted: false }],
  ["LOCATION_APPROXIMATE", true, { isGranted: true, isApproximate: true }],
])("throws %s when services enabled is %s and the permission is %j", async (code, isEnabled, permission) => {
  const adapters = createTestAdapters();
  adapters.location.setServicesEnabled(isEnabled);
  adapters.location.setPermission(permission);

  await expect(getCurrentPosition({ adapters })).rejects.toMatchObject({ code });
});

test("throws LOCATION_UNAVAILABLE when the device rejects the request", async () => {
  const adapters = createTestAdapters();
  adapters.location.getPosition = () => Promise.reject(new Error("no location provider"));

  await expect(getCurrentPosition({ adapters })).rejects.toMatchObject({ code: "LOCATION_UNAVAILABLE" });
});

test("times out 10 s after the permission prompt closes", async () => {
  const adapters = createTestAdapters();
  const { clock, location } = adapters;
  location.setPosition(null);
  location.requestPermission = async () => {
    clock.advanceBy(60_000);
    return { isGranted: true, isApproximate: false };
  };
  const result = getCurrentPosition({ adapters }).catch((error) => error.code);
  await waitUntil(() => clock.getTimerCount() === 1);

  clock.advanceBy(9_999);
  expect(clock.getTimerCount()).toBe(1);
  clock.advanceBy(1);
  expect(await result).toBe("LOCATION_UNAVAILABLE");
});
