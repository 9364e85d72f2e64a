/** The current mode, bus or rail. */
import { listModes } from "../schedule/listings.js";
import { useStoredState } from "./useAppContext.js";
import { useSchedule } from "./useSchedule.js";

/** Returns the mode that the rider chose or, when the active system lacks it, the system's only mode. */
export function useMode() {
  const modes = listModes(useSchedule());
  const storedMode = useStoredState("settings", (state) => state.mode);
  return modes.includes(storedMode) ? storedMode : modes[0];
}
