/** Opens and reads the Route tab in screen tests. */
import { fireEvent, screen } from "@testing-library/react-native";
import { getPlannerPath } from "../../src/utils/plannerPaths.js";
import { buildStopEndpoint } from "./plannerFixtures.js";
import { renderApp } from "./renderApp.js";
import { getLabels, pressButton } from "./screenActions.js";

const ITINERARY_LABEL = /^Leave .*, arrive /;

/** Takes the options of `renderApp` and launches the app at a search, by default from stop A to stop Z. */
export function renderSearch({
  from = buildStopEndpoint("A"),
  to = buildStopEndpoint("Z"),
  modes,
  ...options
}) {
  return renderApp({ url: getPlannerPath({ from, to, modes }), ...options });
}

export async function findItineraryLabels() {
  await screen.findAllByLabelText(ITINERARY_LABEL);
  return getLabels(ITINERARY_LABEL);
}

/** `fieldLabel` is "From" or "To", and `rowName` matches a row of the picker. */
export async function chooseEndpoint(fieldLabel, rowName) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  await pressButton(rowName);
}

export async function openFirstItinerary() {
  const [row] = await screen.findAllByRole("button", { name: ITINERARY_LABEL });
  fireEvent.press(row);
  await screen.findByRole("heading", { name: /^To / });
}
