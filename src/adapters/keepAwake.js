/** The keep-awake adapter over expo-keep-awake. The screen stays on while any tag is active. */
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/** Android rejects both calls when the app has no activity, in which case it has no screen to keep on either. */
function ignoreMissingActivity() {}

export function createDeviceKeepAwake() {
  return {
    activate: (tag) => activateKeepAwakeAsync(tag).catch(ignoreMissingActivity),
    deactivate: (tag) => deactivateKeepAwake(tag).catch(ignoreMissingActivity),
  };
}
