/** Tests what a clock tick and a keystroke render, with a React Profiler around each control. It is Monday at 07:00. */
import { screen } from "@testing-library/react-native";
import { renderApp } from "../support/renderApp.js";
import { advanceClock, pressButton, typeSearchText } from "../support/screenActions.js";
import { buildTrips, renderStop } from "../support/stopScreen.js";

const mockRecordRender = jest.fn();

jest.mock("../../src/components/Touchable.js", () => {
  const { Profiler } = jest.requireActual("react");
  const { Touchable } = jest.requireActual("../../src/components/Touchable.js");
  return {
    Touchable: (props) => (
      <Profiler id={props["aria-label"] ?? ""} onRender={mockRecordRender}>
        <Touchable {...props} />
      </Profiler>
    ),
  };
});

const feed = { trips: buildTrips(["05:00", "07:07", "09:00", "10:00", "22:00"]) };

/** Resolves to the label of each control that renders during `runAction`, once for each render. */
async function listRenderedControls(runAction) {
  mockRecordRender.mockClear();
  await runAction();
  return mockRecordRender.mock.calls.map(([label]) => label);
}

describe("a clock tick", () => {
  test("renders only the time button and the departure whose countdown changes", async () => {
    const { adapters } = await renderStop({ feed });

    const labels = await listRenderedControls(() => advanceClock(adapters, 60_000));

    expect(labels).toEqual(["Change time, 7:01 AM", "Line 2 to Waikiki, 7:07 AM, in 6 min"]);
  });

  test("renders only the boarding stop of a trip, and nothing of the screen below", async () => {
    const { adapters } = await renderStop({ feed });
    await pressButton(/7:07 AM/);
    await screen.findByText("Set arrival alarm");

    const labels = await listRenderedControls(() => advanceClock(adapters, 60_000));

    expect(labels).toEqual([expect.stringContaining("7:07 AM, in 6 min, Your stop")]);
  });

  test("renders nothing of a timetable whose next departure is unchanged", async () => {
    const { adapters } = await renderStop({ feed });
    await pressButton("Timetable");
    await screen.findByText("Next");

    const labels = await listRenderedControls(() => advanceClock(adapters, 60_000));

    expect(labels).toEqual([]);
  });

  test("renders no favorite whose next departure is over an hour away", async () => {
    const { adapters, restartApp } = await renderStop({ feed: { trips: buildTrips(["09:00"]) } });
    await pressButton("Add to Favorites");
    await screen.findByLabelText("Remove from Favorites");
    await restartApp({ url: "/favorites" });
    await screen.findByLabelText(/9:00 AM/);

    const labels = await listRenderedControls(() => advanceClock(adapters, 60_000));

    expect(labels).toEqual([]);
  });

  test("renders no stop of a line whose next times are over an hour away", async () => {
    const { adapters } = await renderStop({ feed: { trips: buildTrips(["09:00"]) }, url: "/line/2" });

    const labels = await listRenderedControls(() => advanceClock(adapters, 60_000));

    expect(labels).toEqual(["Change time, 7:01 AM"]);
  });
});

test("a screen that was hidden shows the current countdown on return", async () => {
  const { adapters } = await renderStop({ feed });
  await pressButton("Timetable");
  await advanceClock(adapters, 180_000);

  await pressButton("Back");

  expect(await screen.findByLabelText("Line 2 to Waikiki, 7:07 AM, in 4 min")).toBeOnTheScreen();
});

test.each(["/stops", "/lines"])(
  "a keystroke without matches on %s renders only the search box",
  async (url) => {
    await renderApp({ feed, url });
    await screen.findByRole("searchbox");

    const labels = await listRenderedControls(() => typeSearchText("zzz"));

    expect(labels).toEqual(["Clear search"]);
  },
);
