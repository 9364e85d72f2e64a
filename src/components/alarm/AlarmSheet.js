/** The sheet that sets an arrival alarm. */

export function AlarmSheet() {
  return null;
}
