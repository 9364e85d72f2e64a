/** Tests the stop list against layout events that arrive after its rows have changed. */
import { screen } from "@testing-library/react-native";
import { buildTrip } from "../support/plannerFixtures.js";
import { renderApp } from "../support/renderApp.js";
import { typeSearchText } from "../support/screenActions.js";

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test("ignores a late layout event of a row that a search has removed", async () => {
  await renderApp({ feed: { trips: [buildTrip("1", "A 08:00, B 08:10")] } });
  const handleLayout = findLayoutHandler(await screen.findByLabelText(/^B,/));

  await typeSearchText("zzzz");
  await screen.findByText("No stops found");

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 70 } } })).not.toThrow();
});
