/** The installed systems with their schedule files and sync state, the systems that the rider added, and the active one. */
import * as v from "valibot";
import { MODES } from "../schedule/listings.js";

/** It repeats what the More tab shows of the feed, so that the tab needs no readable schedule file. */
const SCHEDULE_RECORD_SCHEMA = v.object({
  fileName: v.string(),
  byteCount: v.number(),
  installedAt: v.number(),
  feedVersion: v.string(),
  contentHash: v.string(),
  timezone: v.string(),
  /** The day from which this schedule is the current one. */
  activationDay: v.number(),
  firstServiceDay: v.number(),
  lastServiceDay: v.number(),
  validThroughDay: v.number(),
  agencyNames: v.array(v.string()),
  warnings: v.array(v.object({ code: v.string(), count: v.number() })),
});

const INSTALLED_SYSTEM_SCHEMA = v.object({
  systemId: v.string(),
  current: SCHEDULE_RECORD_SCHEMA,
  /** A newer schedule whose `activationDay` is still ahead. */
  pending: v.nullable(SCHEDULE_RECORD_SCHEMA),
  /** The HTTP validators of the latest schedule's feed. An absent header is "". */
  validators: v.nullable(v.object({ etag: v.string(), lastModified: v.string() })),
  hasUpdate: v.boolean(),
  /** The last check that gave a result, and the last one that was started. */
  lastCheckAt: v.number(),
  lastAttemptAt: v.number(),
});

/** The fields of a catalog entry. `feedUrl` is "" for a system that came from a file. */
const ADDED_SYSTEM_SCHEMA = v.object({
  id: v.string(),
  name: v.string(),
  region: v.string(),
  modes: v.array(v.picklist(MODES)),
  feedUrl: v.string(),
  websiteUrl: v.string(),
  advisorySources: v.tuple([]),
  mapAssets: v.tuple([]),
  approximateDatabaseBytes: v.number(),
  credit: v.string(),
});

export const SYSTEMS_STORE = {
  name: "systems",
  version: 1,
  schema: v.object({
    activeSystemId: v.nullable(v.string()),
    installedSystems: v.array(INSTALLED_SYSTEM_SCHEMA),
    addedSystems: v.array(ADDED_SYSTEM_SCHEMA),
  }),
  defaults: { activeSystemId: null, installedSystems: [], addedSystems: [] },
};

export function findInstalledSystem(state, systemId) {
  return state.installedSystems.find((installedSystem) => installedSystem.systemId === systemId) ?? null;
}

export function findActiveInstalledSystem(state) {
  return findInstalledSystem(state, state.activeSystemId);
}

/** Returns the record of the feed that was downloaded last. */
export function getLatestRecord({ current, pending }) {
  return pending ?? current;
}

/** Returns the changes that merge `fields` into the record of `systemId`, or add it. */
export function putInstalledSystem(state, systemId, fields) {
  const otherSystems = state.installedSystems.filter((other) => other.systemId !== systemId);
  return {
    installedSystems: [...otherSystems, { ...findInstalledSystem(state, systemId), systemId, ...fields }],
  };
}

/** Returns the changes that add `system` or replace the added system with its id. */
export function putAddedSystem(state, system) {
  return { addedSystems: [...state.addedSystems.filter(({ id }) => id !== system.id), system] };
}

/** Returns the changes that make `systemId` active, if it is installed. */
export function setActiveSystem(state, systemId) {
  return findInstalledSystem(state, systemId) ? { activeSystemId: systemId } : {};
}

/** Returns the changes that delete the records of `systemId`. If it was active, another installed system becomes so. */
export function deleteSystemRecords(state, systemId) {
  const installedSystems = state.installedSystems.filter((other) => other.systemId !== systemId);
  const isActive = state.activeSystemId === systemId;
  return {
    activeSystemId: isActive ? (installedSystems[0]?.systemId ?? null) : state.activeSystemId,
    installedSystems,
    addedSystems: state.addedSystems.filter(({ id }) => id !== systemId),
  };
}

export function listScheduleFileNames(state) {
  return state.installedSystems
    .flatMap(({ current, pending }) => (pending ? [current, pending] : [current]))
    .map((record) => record.fileName);
}
