/** The stand-in agency website: a home page, fares, stop pages and the page that links the system map. */
import { Router } from "express";
import { SAMPLE_LINES } from "../sample/lines.js";
import { escapeHtml, renderPage } from "./html.js";
import { PATHS } from "./paths.js";

function renderHomePage() {
  return renderPage(
    "Bus and rail on Oʻahu",
    `<ul>
      <li><a href="${PATHS.mapIndex}">Routes and maps</a></li>
      <li><a href="/fares">Fares</a></li>
      <li><a href="${PATHS.disruptions}">Disruptions</a></li>
      <li><a href="${PATHS.riderAlerts}">Alerts</a></li>
    </ul>`,
  );
}

function renderMapIndexPage() {
  const items = SAMPLE_LINES.map((line) => `<li>${escapeHtml(`${line.shortName} ${line.longName}`)}</li>`);
  return renderPage(
    "Routes and maps",
    `<p><a href="..${PATHS.map}">System Map</a></p><ul>${items.join("")}</ul>`,
  );
}

export function createWebsiteRouter() {
  return Router()
    .get("/", (request, response) => response.send(renderHomePage()))
    .get(PATHS.mapIndex, (request, response) => response.send(renderMapIndexPage()))
    .get("/fares", (request, response) => {
      response.send(renderPage("Fares", "<ul><li>Single ride: $3.00</li><li>Day pass: $7.50</li></ul>"));
    })
    .get("/stops/:stopCode", (request, response) => {
      response.send(
        renderPage(`Stop ${request.params.stopCode}`, "<p>Sample stops have no live arrivals.</p>"),
      );
    });
}
