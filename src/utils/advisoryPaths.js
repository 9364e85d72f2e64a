/** Router paths of the advisory and website screens. None of them carries a URL. */
import { buildPath } from "./routerPaths.js";

const ID_SEPARATOR = "-";

export function getAdvisoryPath({ id }) {
  return `/advisory/${id}`;
}

/** Returns the path of the only advisory, or of the list restricted to `advisories`. */
export function getAdvisoriesPath(advisories) {
  if (advisories.length === 1) return getAdvisoryPath(advisories[0]);
  return buildPath("/advisories", { ids: advisories.map(({ id }) => id).join(ID_SEPARATOR) });
}

/** Returns the ids in the list's route parameter, or null when it is absent or repeated. */
export function parseAdvisoryIds(parameter) {
  return typeof parameter === "string" ? parameter.split(ID_SEPARATOR) : null;
}

/** `parameters` is `{ source }` with a source's format, `{ advisoryId }` or `{ page: "fares", fareIndex }`. */
export function getWebsitePath(parameters) {
  return buildPath("/website", parameters);
}
