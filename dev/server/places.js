/** Serves the sample places in the format of Yelp's business search, and the page that each links to. */
import { Router } from "express";
import { SAMPLE_PLACES } from "../sample/places.js";
import { renderPage } from "./html.js";
import { PATHS } from "./paths.js";

function buildBusiness({ name, category, distanceM }, id, serverUrl) {
  return {
    id,
    name: `${name} (sample data)`,
    url: `${serverUrl}/biz/${id}`,
    categories: [{ title: category }],
    distance: distanceM,
    is_closed: false,
  };
}

export function createPlacesRouter() {
  return Router()
    .get(PATHS.placeSearch, (request, response) => {
      const businesses = SAMPLE_PLACES.map((place, index) =>
        buildBusiness(place, `sample-${index + 1}`, `http://${request.host}`),
      );
      response.json({ businesses });
    })
    .get("/biz/:id", (request, response) => {
      response.send(renderPage("Sample place", "<p>This place does not exist.</p>"));
    });
}
