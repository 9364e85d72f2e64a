/**
 * Conversion between a target, which belongs to one schedule, and the reference that a favorite stores. A target is
 * `{ kind: "stop", stop, mode, line }`, `{ kind: "line", line }` or `{ kind: "route", from, to, modes }`.
 */
import { createLineReference, resolveLineReference } from "../schedule/lineReferences.js";
import { isPatternListed } from "../schedule/listings.js";
import { listStopVisits } from "../schedule/lookup.js";
import { createStopReference, resolveStopReference } from "../schedule/stopReferences.js";
import { getPlannerPath } from "../utils/plannerPaths.js";
import { getLinePath, getStopPath } from "../utils/routerPaths.js";
import { createEndpointReference, resolveEndpointReference } from "./plannerEndpoints.js";

/** Returns whether a trip of `modes`, and of `lineId` if given, calls at the stop on `day` or later. */
export function isStopServed(schedule, { stopId, modes, lineId, day }) {
  return modes.some((mode) =>
    listStopVisits(schedule, { stopId, mode, lineId }).some(({ pattern }) =>
      isPatternListed(schedule, pattern, day),
    ),
  );
}

/** Returns the stored form of `target`, or null for a route with a stop that is not in `schedule`. */
export function createTargetReference(schedule, systemId, target) {
  const { kind, stop, mode, line, modes } = target;
  if (kind === "line") return { systemId, kind, line: createLineReference(line) };
  if (kind === "stop") {
    return {
      systemId,
      kind,
      stop: createStopReference(stop),
      mode,
      line: line ? createLineReference(line) : null,
    };
  }
  const from = createEndpointReference(schedule, target.from);
  const to = createEndpointReference(schedule, target.to);
  return from && to && { systemId, kind, from, to, modes };
}

function resolveServedStop(schedule, stopReference, { modes, day }) {
  return resolveStopReference(schedule, stopReference, (stop) =>
    isStopServed(schedule, { stopId: stop.id, modes, day }),
  );
}

/** Returns the target of `reference` on `day`. A `stop`, `line`, `from` or `to` without a match is null. */
export function resolveTarget(schedule, reference, day) {
  const { systemId, kind, mode, modes } = reference;
  const line = reference.line ? resolveLineReference(schedule, reference.line) : null;
  if (kind === "line") return { kind, line };
  if (kind === "stop") {
    return { kind, stop: resolveServedStop(schedule, reference.stop, { modes: [mode], day }), mode, line };
  }
  const [from, to] = [reference.from, reference.to].map((endpoint) => {
    if (endpoint.type !== "stop") return resolveEndpointReference(schedule, systemId, endpoint);
    const stop = resolveServedStop(schedule, endpoint.stop, { modes, day });
    return stop && { type: "stop", stopId: stop.id };
  });
  return { kind, from, to, modes };
}

/** Returns the router path that opens a resolved target, or null when a part that it needs has no match. */
export function getTargetPath({ kind, stop, mode, line, from, to, modes }) {
  if (kind === "line") return line && getLinePath({ lineId: line.id });
  if (kind === "stop") return stop && getStopPath({ stopId: stop.id, mode, lineId: line?.id });
  return from && to && getPlannerPath({ from, to, modes });
}

/** Returns text that is equal for references to the same target, or null when a part has no match. */
function getTargetKey(schedule, reference, day) {
  const target = resolveTarget(schedule, reference, day);
  return reference.line && !target.line ? null : getTargetPath(target);
}

/** Returns those of `favorites` that resolve to the same target as `reference`, whatever ids they were saved with. */
export function findMatchingFavorites(schedule, { favorites, reference, day }) {
  const targetKey = reference && getTargetKey(schedule, reference, day);
  if (!targetKey) return [];
  return favorites
    .filter(({ systemId, kind }) => systemId === reference.systemId && kind === reference.kind)
    .filter((favorite) => getTargetKey(schedule, favorite, day) === targetKey);
}
