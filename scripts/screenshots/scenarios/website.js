/** The official website, Fares and the offline message. */

export async function runScenario({ page, findText, goBack, goOffline, openRoute, saveScreenshot }) {
  await openRoute("/website");
  await page.frameLocator("iframe[src]").getByText("Routes and maps").waitFor();
  await saveScreenshot("home");
  await goBack();

  // The sample feed has one fare page, on the stand-in server. Honolulu's has a choice of two.
  await openRoute("/website?page=fares");
  await findText("Fares").waitFor();
  await saveScreenshot("fares");
  await goBack();

  await goOffline();
  await openRoute("/website");
  await findText("You're offline").waitFor();
  await saveScreenshot("offline");
}
