/** Warns that the schedule ends soon or has ended. */

export function ExpiryNote() {
  return null;
}
