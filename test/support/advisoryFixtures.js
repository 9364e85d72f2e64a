/** Advisory pages in TheBus's markup, GTFS-realtime alerts, and a loopback server that serves them as sources. */
import { encodeFields } from "../../dev/server/realtimeAlerts.js";
import { startTestServer } from "./testServer.js";

export const SIGN_IN_PAGE = "<title>Hotel Wi-Fi</title><form><p><b>Sign in</b></p><input></form>";
export const REQUEST = { url: "https://transit.example/advisories", fetchedAt: 0 };
export const UNRECOGNIZED_ERROR = expect.objectContaining({ code: "UNRECOGNIZED_RESPONSE" });

export function buildNotice(title, ...rows) {
  return `<p>${[`<b>January 6, 2027 09:15am - ${title}</b>`, ...rows].join("<br>")}</p>`;
}

export function buildDisruptionPage(...notices) {
  return `<h1>Service Disruption</h1><div class="card-body">${notices.join("")}</div>`;
}

/** Returns the path of a detail page that was uploaded on 2027-01-03. */
export function getDetailPath(alertIndex) {
  const ticks = `6393456900${String(alertIndex).padStart(8, "0")}`;
  return `/HTMLFILE/TheBus/Files/${ticks}/${ticks}.htm`;
}

export function buildAlertListing(titles) {
  return titles.map((title, index) => `<a href="${getDetailPath(index)}">${title}</a>`).join("");
}

export function buildDetailPage(description, lineList = "2") {
  return `<p>${description}</p><p><b>AFFECTED ROUTE(S):</b> ${lineList}</p>`;
}

function buildTranslatedString(textsByLanguage) {
  return Object.entries(textsByLanguage).map(([language, text]) => [1, listFields({ 1: text, 2: language })]);
}

/** Converts `{ fieldNumber: value }` to the list that `encodeFields` takes, without undefined values. */
function listFields(valuesByNumber) {
  return Object.entries(valuesByNumber)
    .filter(([, value]) => value !== undefined)
    .map(([fieldNumber, value]) => [Number(fieldNumber), value]);
}

function buildSelector({ agencyId, lineId, routeType, tripId, stopId, directionId }) {
  const trip = tripId && [[1, tripId]];
  return listFields({ 1: agencyId, 2: lineId, 3: routeType, 4: trip, 5: stopId, 6: directionId });
}

function buildAlert({
  title = "Detour",
  titles = { en: title },
  body = "",
  url = "",
  periods = [],
  selectors = [],
}) {
  return [
    ...periods.map(([startAt, endAt]) => [1, listFields({ 1: startAt / 1000, 2: endAt && endAt / 1000 })]),
    ...selectors.map((selector) => [5, buildSelector(selector)]),
    [8, buildTranslatedString({ en: url })],
    [10, buildTranslatedString(titles)],
    [11, buildTranslatedString({ en: body })],
  ];
}

/** An alert is `{ title, titles, body, url, periods: [[startAt, endAt]], selectors }`; every field is optional. */
export function encodeAlerts(alerts) {
  const entities = alerts.map((alert, index) => [2, listFields({ 1: String(index), 5: buildAlert(alert) })]);
  return Buffer.from(encodeFields([[1, [[1, "2.0"]]], ...entities]));
}

/** Serves each body at `/<format>`, and resolves to `{ server, advisorySources }`. */
export async function serveAdvisorySources(bodiesByFormat) {
  const server = await startTestServer();
  const advisorySources = Object.entries(bodiesByFormat).map(([format, body]) => {
    server.setRoute(`/${format}`, { body });
    return { format, url: server.getUrl(`/${format}`) };
  });
  return { server, advisorySources };
}
