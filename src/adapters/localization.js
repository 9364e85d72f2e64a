/** The localization adapter over expo-localization. Either field of a locale may be null. */
import { getLocales } from "expo-localization";

export function createDeviceLocalization() {
  return {
    getLocales: () =>
      getLocales().map(({ languageCode, measurementSystem }) => ({ languageCode, measurementSystem })),
  };
}
