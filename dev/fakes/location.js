/** A location adapter. By default services are on, permission is granted and the fix is in downtown Honolulu. */

export function createFakeLocation() {
  let areServicesEnabled = true;
  let permission = { isGranted: true, isApproximate: false };
  let position = { lat: 21.3069, lon: -157.8583, accuracyM: 10 };

  return {
    hasServicesEnabled: async () => areServicesEnabled,
    requestPermission: async () => permission,
    async getPosition() {
      if (!permission.isGranted || !areServicesEnabled) {
        throw new Error("getPosition requires location permission and enabled location services");
      }
      return position ?? new Promise(() => {});
    },

    setServicesEnabled(isEnabled) {
      areServicesEnabled = isEnabled;
    },
    setPermission({ isGranted, isApproximate = false }) {
      permission = { isGranted, isApproximate };
    },
    /** Takes `{ lat, lon, accuracyM }`, or null for no fix: `getPosition` then never settles. */
    setPosition(nextPosition) {
      position = nextPosition && { accuracyM: 10, ...nextPosition };
    },
  };
}
