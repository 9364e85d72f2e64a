/** Tests the directions URL of each platform. */
import { getDirectionsUrl } from "../../src/utils/directionsUrls.js";

const DESTINATION = { lat: 21.3, lon: -157.85 };

test.each([
  ["ios", "walking", "https://maps.apple.com/?daddr=21.3,-157.85&dirflg=w"],
  ["ios", "driving", "https://maps.apple.com/?daddr=21.3,-157.85&dirflg=d"],
  [
    "android",
    "walking",
    "https://www.google.com/maps/dir/?api=1&destination=21.3%2C-157.85&travelmode=walking",
  ],
  [
    "android",
    "driving",
    "https://www.google.com/maps/dir/?api=1&destination=21.3%2C-157.85&travelmode=driving",
  ],
])("builds the %s URL for %s from the current location", (platform, travelMode, expectedUrl) => {
  expect(getDirectionsUrl(platform, { destination: DESTINATION, travelMode })).toBe(expectedUrl);
});

test.each([
  ["ios", "&saddr=21.4,-157.9"],
  ["android", "&origin=21.4%2C-157.9"],
])("adds an origin on %s", (platform, expectedQuery) => {
  const directions = { origin: { lat: 21.4, lon: -157.9 }, destination: DESTINATION, travelMode: "walking" };

  expect(getDirectionsUrl(platform, directions)).toContain(expectedQuery);
});
