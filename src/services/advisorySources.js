/** Where a rider reads an advisory source. */

const WEB_PAGE_FORMATS = ["thebus-disruptions", "thebus-rider-alerts"];

/** Returns the URL at which a rider can read the system's source of `format`, or else its website. */
export function getSourcePageUrl(system, format) {
  const source = system.advisorySources.find((candidate) => candidate.format === format);
  return source && WEB_PAGE_FORMATS.includes(format) ? source.url : system.websiteUrl;
}
