/** The fare pages that a feed's agencies publish. */
import { groupByKey } from "../utils/collections.js";

/** Returns `{ url, agencyNames }` for each distinct `agency_fare_url`. */
export function listFarePages({ feed }) {
  const agencies = feed.agencies.filter(({ fareUrl }) => fareUrl !== "");
  return [...groupByKey(agencies, ({ fareUrl }) => fareUrl)].map(([url, group]) => ({
    url,
    agencyNames: group.map(({ name }) => name),
  }));
}
