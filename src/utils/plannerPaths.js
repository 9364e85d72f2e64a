/**
 * Router paths of the planner. An endpoint is `{ type: "stop", stopId }`, `{ type: "landmark", landmarkId }` or
 * `{ type: "currentLocation" }`. No path holds the rider's position.
 */
import { buildPath, decodeIdParameter } from "./routerPaths.js";

const ENDPOINT_PARAMETER = /^(stop|landmark)-([^]*)$/;
const MODES_PARAMETER = /^(bus|rail|bus-rail)$/;

function encodeEndpoint(endpoint) {
  if (!endpoint) return null;
  if (endpoint.type === "currentLocation") return endpoint.type;
  return `${endpoint.type}-${endpoint.stopId ?? endpoint.landmarkId}`;
}

function encodeModes(modes) {
  return modes && [...modes].sort().join("-");
}

/** Returns the endpoint in a route parameter, or null when it is absent or not valid. */
export function parseEndpointParameter(parameter) {
  if (parameter === "currentLocation") return { type: "currentLocation" };
  const match = ENDPOINT_PARAMETER.exec(decodeIdParameter(parameter) ?? "");
  if (!match) return null;
  const [, type, id] = match;
  return type === "stop" ? { type, stopId: id } : { type, landmarkId: id };
}

/** Returns the modes in a route parameter, or null when it is absent or not valid. */
export function parseModesParameter(parameter) {
  return typeof parameter === "string" && MODES_PARAMETER.test(parameter) ? parameter.split("-") : null;
}

/** Returns the path that fills in the Route tab. An omitted field keeps its value in the tab. */
export function getPlannerPath({ from, to, modes } = {}) {
  return buildPath("/route", {
    from: encodeEndpoint(from),
    to: encodeEndpoint(to),
    modes: encodeModes(modes),
  });
}

/** `field` is "from" or "to". */
export function getEndpointPickerPath({ field, modes }) {
  return buildPath("/endpoint", { field, modes: encodeModes(modes) });
}
