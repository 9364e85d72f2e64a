/** Parses and checks URLs that come from riders, feeds and pages. */

/** Returns the URL of `text`, resolved against the optional `baseUrl`, or null if it is not valid. */
export function parseUrl(text, baseUrl) {
  try {
    return new URL(text, baseUrl);
  } catch {
    return null;
  }
}

export function removeWwwPrefix(host) {
  return host.replace(/^www\./, "");
}

/** Only an HTTP or HTTPS URL may be opened: another scheme would start an arbitrary app. */
export function isWebUrl(url) {
  return /^https?:\/\/[^\s/]/i.test(url);
}
