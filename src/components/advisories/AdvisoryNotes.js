/** The advisories that name the lines or stops of a screen. */

export function AdvisoryNotes() {
  return null;
}
