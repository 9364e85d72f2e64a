/** Tests the choice of language and screens in Japanese. The clock starts on Monday at 07:00. */
import { screen } from "@testing-library/react-native";
import { createFakeLocalization } from "../../dev/fakes/localization.js";
import { renderApp } from "../support/renderApp.js";
import { pressControl, setForeground } from "../support/screenActions.js";
import { buildTrips } from "../support/stopScreen.js";

const feed = { trips: buildTrips(["05:00", "07:07"]) };

function buildLocales(languageCodes) {
  return languageCodes.map((languageCode) => ({ languageCode, measurementSystem: "metric" }));
}

/** Takes the options of `renderApp`. `languageCodes` are the device's, in order of preference. */
function renderWithLanguages(languageCodes, options) {
  const localization = createFakeLocalization();
  localization.setLocales(buildLocales(languageCodes));
  return renderApp({ feed, adapters: { localization }, ...options });
}

async function chooseLanguage(name, expectedTitle) {
  await pressControl("radio", name);
  await screen.findByText(expectedTitle);
}

describe("by default", () => {
  test.each([
    [["ja", "en"], "停留所"],
    [["en", "ja"], "Stops"],
    [["ko", "ja"], "停留所"],
    [["ko", null], "Stops"],
  ])("the device languages %j give the tab title %s", async (languageCodes, expectedTitle) => {
    await renderWithLanguages(languageCodes);

    expect(await screen.findByRole("tab", { name: expectedTitle })).toBeOnTheScreen();
  });

  test("a change of the device language applies on return to the foreground", async () => {
    const { adapters } = await renderWithLanguages(["en"], { url: "/settings" });
    await screen.findByRole("radio", { name: "Follow phone", checked: true });

    await setForeground(adapters, false);
    adapters.localization.setLocales(buildLocales(["ja"]));
    await setForeground(adapters, true);

    expect(screen.getByRole("radio", { name: "端末の設定に合わせる", checked: true })).toBeOnTheScreen();
  });
});

describe("the language setting", () => {
  test.each([
    ["日本語", "en", "設定"],
    ["English", "ja", "Settings"],
  ])("%s overrides the device language %s after a restart", async (name, languageCode, expectedTitle) => {
    const { restartApp } = await renderWithLanguages([languageCode], { url: "/settings" });
    await chooseLanguage(name, expectedTitle);

    await restartApp({ url: "/settings" });

    expect(await screen.findByRole("radio", { name, checked: true })).toBeOnTheScreen();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test("Follow phone restores the device language", async () => {
    await renderWithLanguages(["ja"], { url: "/settings" });
    await chooseLanguage("English", "Settings");

    await pressControl("radio", "Follow phone");

    expect(await screen.findByText("設定")).toBeOnTheScreen();
  });
});

describe("in Japanese", () => {
  test("a departure is one sentence, with its time on the 12-hour clock", async () => {
    await renderWithLanguages(["ja"], { url: "/stop/A" });

    const row = await screen.findByLabelText("2系統 Waikiki行き、午前7:07、あと7分、最終");

    expect(row).toHaveTextContent(/午前7:07/);
  });

  test('an interpolated time ends in 頃, because a leading ~ means "until"', async () => {
    const stopTimes = [["Z", "07:00"], ["A"], ["B", "07:20"]];
    await renderWithLanguages(["ja"], { url: "/stop/A", feed: { trips: [{ stopTimes }] } });

    expect((await screen.findAllByLabelText(/行き、午前7:10ごろ/))[0]).toHaveTextContent(/^[^~]*午前7:10頃/);
  });

  test("the system picker translates a system's name and region", async () => {
    await renderWithLanguages(["ja"], { isInstalled: false });

    expect(await screen.findByLabelText("TheBus・Skyline、ホノルル、バス、鉄道、約4.0MB")).toBeOnTheScreen();
  });

  test("the agency's credit is verbatim", async () => {
    await renderWithLanguages(["ja"], { url: "/about", system: { credit: "Data provided by permission" } });

    expect(await screen.findByText("Data provided by permission")).toBeOnTheScreen();
  });
});
