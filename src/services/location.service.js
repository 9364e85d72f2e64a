/** One location fix. The position stays on the device. */
import { LOCATION_TIMEOUT_MS } from "../config/timeouts.js";
import { AppError } from "../utils/AppError.js";
import { runWithTimeout } from "./timeouts.js";

async function readPosition(context) {
  const options = { taskName: "getPosition", timeoutMs: LOCATION_TIMEOUT_MS };
  try {
    return await runWithTimeout(context, options, () => context.adapters.location.getPosition());
  } catch (error) {
    throw new AppError("LOCATION_UNAVAILABLE", `no location fix: ${error.message}`, { cause: error });
  }
}

/**
 * Asks for permission and returns `{ lat, lon, accuracyM }`. It throws LOCATION_SERVICES_OFF, LOCATION_DENIED,
 * LOCATION_UNAVAILABLE, or LOCATION_APPROXIMATE, because a position that is kilometers off selects wrong stops.
 */
export async function getCurrentPosition(context) {
  const { location } = context.adapters;
  // iOS reports the permission as denied while location services are off, so services are checked first.
  if (!(await location.hasServicesEnabled())) {
    throw new AppError("LOCATION_SERVICES_OFF", "location services are disabled");
  }
  const { isGranted, isApproximate } = await location.requestPermission();
  if (!isGranted) throw new AppError("LOCATION_DENIED", "the location permission is denied");
  if (isApproximate) throw new AppError("LOCATION_APPROXIMATE", "only approximate location is permitted");
  return readPosition(context);
}
