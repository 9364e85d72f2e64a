/** Checks for a new schedule, switches to a pending one and frees a replaced one. */
import {
  useDailyCheck,
  usePendingActivation,
  useScheduleCacheEviction,
} from "../../hooks/sync/useScheduleMaintenance.js";

export function SyncWatcher() {
  useDailyCheck();
  usePendingActivation();
  useScheduleCacheEviction();
  return null;
}
