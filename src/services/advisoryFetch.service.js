/** Fetches the advisories of one source, in any of the supported formats. */
import { parseDisruptions } from "../advisories/disruptions.js";
import { decodeHtml } from "../advisories/htmlPage.js";
import { parseRealtimeAlerts } from "../advisories/realtimeAlerts.js";
import { createRiderAlert, parseAlertDetail, parseAlertLinks } from "../advisories/riderAlerts.js";
import {
  ADVISORY_TIMEOUT_MS,
  DETAIL_CONCURRENCY,
  MAX_DETAIL_REQUEST_COUNT,
  MAX_RESPONSE_BYTES,
} from "../config/advisories.js";
import { AppError } from "../utils/AppError.js";
import { sendRequest } from "./http.service.js";

function fetchResponse(context, url) {
  return sendRequest(context, {
    url,
    timeoutMs: ADVISORY_TIMEOUT_MS,
    maxBytes: MAX_RESPONSE_BYTES,
    // A response from the phone's HTTP cache would be older than its `fetchedAt`.
    headers: { "Cache-Control": "no-cache" },
  });
}

async function fetchHtml(context, url) {
  return decodeHtml(await fetchResponse(context, url));
}

async function fetchDisruptions(context, request) {
  return parseDisruptions(await fetchHtml(context, request.url), request);
}

async function fetchRealtimeAlerts(context, request) {
  return parseRealtimeAlerts((await fetchResponse(context, request.url)).bytes, request);
}

/** An alert whose detail page fails or exceeds the request limit keeps its cached body and `fetchedAt`. */
async function fetchRiderAlerts(context, { url, fetchedAt, cachedAdvisories }) {
  const links = parseAlertLinks(await fetchHtml(context, url), url);
  const detailsByUrl = new Map(
    cachedAdvisories.map((cached) => [
      cached.url,
      { body: cached.body, selectors: cached.selectors, fetchedAt: cached.fetchedAt },
    ]),
  );
  // The oldest bodies go first, so successive refreshes cover a listing that is longer than the limit.
  const getFetchTime = (link) => detailsByUrl.get(link.url)?.fetchedAt ?? 0;
  const pendingLinks = [...links]
    .sort((left, right) => getFetchTime(left) - getFetchTime(right))
    .slice(0, MAX_DETAIL_REQUEST_COUNT);

  async function fetchPendingDetails() {
    for (let link = pendingLinks.shift(); link; link = pendingLinks.shift()) {
      try {
        detailsByUrl.set(link.url, {
          ...parseAlertDetail(await fetchHtml(context, link.url), link),
          fetchedAt,
        });
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
      }
    }
  }

  await Promise.all(Array.from({ length: DETAIL_CONCURRENCY }, fetchPendingDetails));
  return links.map((link) => createRiderAlert(link, detailsByUrl.get(link.url)));
}

const FETCHERS_BY_FORMAT = {
  "thebus-disruptions": fetchDisruptions,
  "thebus-rider-alerts": fetchRiderAlerts,
  "gtfs-realtime": fetchRealtimeAlerts,
};

/** Throws UNRECOGNIZED_RESPONSE or an error of `sendRequest`. */
export function fetchSourceAdvisories(context, { format, url }, { fetchedAt, cachedAdvisories }) {
  return FETCHERS_BY_FORMAT[format](context, { url, fetchedAt, cachedAdvisories });
}
