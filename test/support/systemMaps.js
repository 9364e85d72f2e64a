/** A system map that a loopback server serves. */
import { startTestServer } from "./testServer.js";

export const MAP_PATH = "/SystemMap/SystemMap20260701.pdf";
export const MAP_INDEX_PATH = "/Route/Routes.asp";
export const PDF_BYTES = Buffer.from("%PDF-1.7\n%%EOF\n");

/** Resolves to `{ mapServer, asset }`. `routes` replace or add to the route that serves PDF_BYTES. */
export async function serveSystemMap(routes = {}) {
  const mapServer = await startTestServer({ [MAP_PATH]: { body: PDF_BYTES }, ...routes });
  const asset = {
    id: "system-map",
    title: "System Map",
    url: mapServer.getUrl(MAP_PATH),
    indexUrl: mapServer.getUrl(MAP_INDEX_PATH),
  };
  return { mapServer, asset };
}
