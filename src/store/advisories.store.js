/** The last successful fetch of each advisory source. */
import * as v from "valibot";

/** `language` is a lowercase primary language subtag, or "" for untagged text. */
const TRANSLATIONS_SCHEMA = v.array(v.object({ language: v.string(), text: v.string() }));

/** A selector applies where all of its fields match. */
const SELECTOR_SCHEMA = v.partial(
  v.object({
    lineId: v.string(),
    lineName: v.string(),
    mode: v.string(),
    directionId: v.number(),
    tripId: v.string(),
    stopId: v.string(),
    stopCode: v.string(),
  }),
);

const ADVISORY_SCHEMA = v.object({
  id: v.string(),
  title: TRANSLATIONS_SCHEMA,
  body: TRANSLATIONS_SCHEMA,
  url: v.string(),
  publishedAt: v.nullable(v.number()),
  hasPublishedTime: v.boolean(),
  /** When the body was fetched, or null if its detail page has never loaded. */
  fetchedAt: v.nullable(v.number()),
  /** A null bound is open. An advisory without periods is in effect while its source lists it. */
  periods: v.array(v.object({ startAt: v.nullable(v.number()), endAt: v.nullable(v.number()) })),
  selectors: v.array(SELECTOR_SCHEMA),
});

const SNAPSHOT_SCHEMA = v.object({
  systemId: v.string(),
  /** The source's format, which is unique within a system. */
  format: v.string(),
  fetchedAt: v.number(),
  advisories: v.array(ADVISORY_SCHEMA),
  /** The number of advisories that exceeded the storage limit. */
  omittedCount: v.number(),
});

export const ADVISORIES_STORE = {
  name: "advisories",
  version: 1,
  schema: v.object({ snapshots: v.array(SNAPSHOT_SCHEMA) }),
  defaults: { snapshots: [] },
  isCache: true,
};

export function findSnapshot(state, systemId, format) {
  return state.snapshots.find((item) => item.systemId === systemId && item.format === format) ?? null;
}

export function findAdvisory(state, systemId, advisoryId) {
  const snapshots = state.snapshots.filter((snapshot) => snapshot.systemId === systemId);
  return snapshots.flatMap(({ advisories }) => advisories).find(({ id }) => id === advisoryId) ?? null;
}
