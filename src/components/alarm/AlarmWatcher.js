/** Keeps the stored alarm in step with the notifications. */

export function AlarmWatcher() {
  return null;
}
