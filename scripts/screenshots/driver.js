/** The actions that a scenario receives. docs/development.md lists them. */
import { DateTime } from "luxon";
import { TRANSIT_SYSTEMS } from "../../src/config/transitSystems.js";
import { parseLocalTime } from "./localTime.js";
import { auditScreen } from "./screenAudit.js";

const INSTALL_TIMEOUT_MS = 180_000;
// Transitions that JavaScript drives give no signal when they end.
const TRANSITION_DURATION_MS = 500;
// A phone draws no focus ring.
const SCREENSHOT_CSS = ":focus { outline: none; }";

export function createDriver({
  page,
  options,
  feed,
  startTime,
  outputPrefix,
  previewUrl,
  serverUrl,
  errorMessages,
  allowConsoleError,
}) {
  const context = page.context();

  async function getNow() {
    const nowAt = await page.evaluate(() => globalThis.preview.adapters.clock.getNow());
    return DateTime.fromMillis(nowAt, { zone: startTime.zone });
  }

  async function confirmPicker(mode, value) {
    const input = page.locator(`input[type=${mode}]`);
    await input.fill(value);
    await page.getByTestId("confirm-date-time").click();
    await input.waitFor({ state: "detached" });
  }

  function findText(text) {
    // Inactive screens stay in the document.
    return page.getByText(text).and(page.locator(":visible:not([aria-hidden=true] *)")).first();
  }

  function findButton(name) {
    return page.getByRole("button", { name }).first();
  }

  async function saveScreenshot(name, { delayMs = TRANSITION_DURATION_MS } = {}) {
    await page.waitForTimeout(delayMs);
    await page.screenshot({ path: `${outputPrefix}${name}.png`, style: SCREENSHOT_CSS });
    const violations = options.isAuditEnabled ? await auditScreen(page) : [];
    errorMessages.push(...violations.map((message) => `Audit of ${name}: ${message}`));
  }

  async function setOnline(isOnline) {
    await context.setOffline(!isOnline);
    // On a computer without a network, the browser is always offline and fires no event.
    await page.evaluate((value) => globalThis.preview.adapters.connectivity.setOnline(value), isOnline);
  }

  return {
    page,
    feed,
    serverUrl,
    allowConsoleError,
    getNow,
    findText,
    findButton,
    saveScreenshot,
    startInstall: () => page.getByText(TRANSIT_SYSTEMS[0].name).first().click(),
    pickDate: (isoDate) => confirmPicker("date", isoDate),
    pickTime: (time) => confirmPicker("time", time),
    openRoute: (href) => page.evaluate((target) => globalThis.preview.router.push(target), href),
    goBack: () => page.evaluate(() => globalThis.preview.router.back()),
    goOnline: () => setOnline(true),

    async waitForInstall() {
      const tabBar = page.getByRole("tablist");
      const errorMessage = page.locator("[aria-live]:visible");
      await tabBar.or(errorMessage).first().waitFor({ timeout: INSTALL_TIMEOUT_MS });
      if (!(await tabBar.isVisible())) {
        throw new Error(`The install failed with the message "${await errorMessage.first().innerText()}"`);
      }
    },

    async captureScreen(buttonName, expectedText, screenshotName) {
      await findButton(buttonName).click();
      await findText(expectedText).waitFor();
      await saveScreenshot(screenshotName);
    },

    async scrollDown(distancePx) {
      const { width, height } = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.7);
      await page.mouse.wheel(0, distancePx);
    },

    async openTab(tabName) {
      await page.evaluate((href) => {
        const { router } = globalThis.preview;
        if (router.canDismiss()) router.dismissAll();
        router.navigate(href);
      }, `/${tabName}`);
      await page.waitForURL(({ pathname }) => pathname === `/${tabName}`);
    },

    async goOffline() {
      allowConsoleError(/net::ERR_INTERNET_DISCONNECTED/);
      // A phone has its fonts and images without a network.
      await context.route(`${previewUrl}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
      );
      await setOnline(false);
    },

    async setPosition({ lat, lon, accuracyM = 10 }) {
      await context.setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM });
      await context.grantPermissions(["geolocation"]);
    },

    async setTime(time) {
      const now = await getNow();
      const targetAt = parseLocalTime(time, now).toMillis();
      await page.evaluate((at) => {
        const { appState, clock } = globalThis.preview.adapters;
        // Screens read the clock on return to the foreground.
        appState.setForeground(false);
        clock.setNow(at);
        appState.setForeground(true);
      }, targetAt);
    },
  };
}
