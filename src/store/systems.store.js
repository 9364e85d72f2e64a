/** The installed systems, the schedule file of each, and the active system. */
import * as v from "valibot";

const SCHEDULE_RECORD_SCHEMA = v.object({
  fileName: v.string(),
  byteCount: v.number(),
  feedVersion: v.string(),
  contentHash: v.string(),
  installedAt: v.number(),
});

export const SYSTEMS_STORE = {
  name: "systems",
  version: 1,
  schema: v.object({
    activeSystemId: v.nullable(v.string()),
    installedSystems: v.array(v.object({ systemId: v.string(), current: SCHEDULE_RECORD_SCHEMA })),
  }),
  defaults: { activeSystemId: null, installedSystems: [] },
};

export function findInstalledSystem(state, systemId) {
  return state.installedSystems.find((installedSystem) => installedSystem.systemId === systemId) ?? null;
}

/** Returns the changes that add `installedSystem` or replace the record with its `systemId`. */
export function putInstalledSystem(state, installedSystem) {
  const otherSystems = state.installedSystems.filter(({ systemId }) => systemId !== installedSystem.systemId);
  return { installedSystems: [...otherSystems, installedSystem] };
}

export function listScheduleFileNames(state) {
  return state.installedSystems.map(({ current }) => current.fileName);
}
