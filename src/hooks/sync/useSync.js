/** Check and Sync, as the rider starts them. */
import { checkSystem, syncSystem } from "../../services/sync.service.js";
import { useAppContext } from "../useAppContext.js";
import { useProgressTask } from "../useProgressTask.js";

const ACTIONS = { check: checkSystem, sync: syncSystem };

/** Returns a progress task whose input is `{ action, system }`, where `action` is "check" or "sync". */
export function useSync() {
  const context = useAppContext();
  return useProgressTask(({ action, system }, options) => ACTIONS[action](context, system, options));
}
