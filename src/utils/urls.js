/** Checks of URLs that come from feeds and pages. */

/** Only an HTTP or HTTPS URL may be opened: another scheme would start an arbitrary app. */
export function isWebUrl(url) {
  return /^https?:\/\/[^\s/]/i.test(url);
}
