/** The alarm section of Settings. */

export function AlarmSettings() {
  return null;
}
