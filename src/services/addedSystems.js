/** Systems that the rider adds. An id depends only on the source, so a system that is added again finds its favorites. */
import { v5 as createNameUuid } from "uuid";
import { listModes } from "../schedule/listings.js";
import { parseUrl, removeWwwPrefix } from "../utils/urls.js";

const HTTPS_URL = /^https:\/\/[^\s/]\S*$/i;

function getHostname(url) {
  return removeWwwPrefix(parseUrl(url)?.hostname ?? "");
}

function createSystemId(sourceName) {
  return `added-${createNameUuid(sourceName, createNameUuid.URL)}`;
}

/** Returns the normalized form of the HTTPS URL that the rider typed, or null if `text` is not one. */
export function parseFeedUrl(text) {
  const url = HTTPS_URL.test(text.trim()) ? parseUrl(text.trim()) : null;
  return url ? url.href.split("#")[0] : null;
}

export function getUrlSystemId(feedUrl) {
  return createSystemId(feedUrl);
}

/** The agency identifies a picked file. Its name cannot: most agencies call theirs google_transit.zip. */
export function getAgencySystemId({ feed }) {
  const [agency] = feed.agencies;
  return createSystemId([agency.name, getHostname(agency.url), feed.timezone].join("\n"));
}

/** Returns the catalog entry of an added system. `source` is `{ url }` or `{ pickedFile }`. */
export function describeAddedSystem({ id, schedule, source, byteCount }) {
  const [agency] = schedule.feed.agencies;
  const sourceName = source.pickedFile?.name ?? getHostname(source.url);
  return {
    id,
    name: agency.name || sourceName,
    region: sourceName,
    modes: listModes(schedule),
    feedUrl: source.url ?? "",
    websiteUrl: agency.url,
    advisorySources: [],
    mapAssets: [],
    approximateDatabaseBytes: byteCount,
    credit: "",
  };
}
