/** The active alarm, with Cancel. */

export function AlarmBanner() {
  return null;
}
