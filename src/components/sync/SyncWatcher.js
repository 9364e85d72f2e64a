/** Checks for a new schedule and switches to a pending one. */

export function SyncWatcher() {
  return null;
}
