/** Serves the sample advisories in the markup of TheBus's disruption and rider alert pages. */
import { windows1252fromString } from "@exodus/bytes/single-byte.js";
import { Router } from "express";
import { DateTime } from "luxon";
import { SAMPLE_DISRUPTIONS, SAMPLE_RIDER_ALERTS } from "../sample/advisories.js";
import { escapeHtml, renderPage } from "./html.js";
import { PATHS } from "./paths.js";

const UNIX_EPOCH_TICKS = 621_355_968_000_000_000n;
const TICKS_PER_MS = 10_000n;

function parseWallClockTime(text) {
  return DateTime.fromISO(text, { zone: "utc", locale: "en-US" });
}

function renderDisruption({ publishedTime, title, lineNames, description }) {
  const dateTime = parseWallClockTime(publishedTime);
  const timeText = publishedTime.includes("T") ? dateTime.toFormat(" hh:mma").toLowerCase() : "";
  const rows = [
    `<b>${dateTime.toFormat("MMMM d, yyyy")}${timeText} - ${escapeHtml(title)}</b>`,
    ...(lineNames.length > 0 ? [`Route(s) ${lineNames.join(", ")}.`] : []),
    escapeHtml(description),
  ];
  return `<p>${rows.join("<br>")}</p>`;
}

function renderDisruptionsPage() {
  const notices = SAMPLE_DISRUPTIONS.map(renderDisruption).join("\n");
  return renderPage("Service Disruption", `<div class="card"><div class="card-body">${notices}</div></div>`);
}

/** An alert's id is its upload time in .NET ticks. */
function getAlertPath({ publishedTime }) {
  const id = UNIX_EPOCH_TICKS + BigInt(parseWallClockTime(publishedTime).toMillis()) * TICKS_PER_MS;
  return `HTMLFILE/TheBus/Files/${id}/${id}.htm`;
}

function renderAlertLink(alert, baseUrl) {
  return `<li><a href="${escapeHtml(baseUrl)}${getAlertPath(alert)}">${escapeHtml(alert.title)}</a></li>`;
}

/** As on TheBus's page, links are relative or absolute, and an alert may be listed twice. */
function renderAlertListPage(serverUrl) {
  const relativeLinks = SAMPLE_RIDER_ALERTS.map((alert) => renderAlertLink(alert, ""));
  return renderPage(
    "Rider Alerts",
    `<h2>Latest</h2><ul>${renderAlertLink(SAMPLE_RIDER_ALERTS[0], `${serverUrl}/`)}</ul>
    <h2>All alerts</h2><ul>${relativeLinks.join("")}</ul>`,
  );
}

function renderAlertPage(alert) {
  return renderPage(
    alert.title,
    `<p>${escapeHtml(alert.description)}</p>
    <p><b>AFFECTED ROUTE(S):</b> ${escapeHtml(alert.affectedLines)}</p>
    <p><b>AFFECTED AREA(S):</b> ${escapeHtml(alert.affectedAreas)}</p>
    <p><b>DATE(S):</b> ${escapeHtml(alert.dates)}</p>
    <p><b>TIME:</b> ${escapeHtml(alert.time)}</p>`,
  );
}

export function createAdvisoryRouter() {
  const router = Router();
  router.get(PATHS.disruptions, (request, response) => {
    response.type("text/html; charset=windows-1252").send(windows1252fromString(renderDisruptionsPage()));
  });
  router.get(PATHS.riderAlerts, (request, response) => {
    response.send(renderAlertListPage(`http://${request.host}`));
  });
  for (const alert of SAMPLE_RIDER_ALERTS) {
    router.get(`/${getAlertPath(alert)}`, (request, response) => response.send(renderAlertPage(alert)));
  }
  return router;
}
